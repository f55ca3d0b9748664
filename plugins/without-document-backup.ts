import type { ConfigPlugin } from "expo/config-plugins";

import { LAUNCH_ANCHOR, withAppDelegateSource } from "./app-delegate-source";

const SWIFT_SOURCE = `    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsUrl = URL.documentsDirectory
    try? documentsUrl.setResourceValues(backupValues)`;

/**
 * Keeps drafts, unsent notes and the widget's image out of iOS backups. The attribute covers the directory's contents,
 * so the files of earlier versions stay at their paths. AsyncStorage excludes its own directory.
 */
const withoutDocumentBackup: ConfigPlugin = (config) =>
  withAppDelegateSource(config, { tag: "backup-exclusion", source: SWIFT_SOURCE, anchor: LAUNCH_ANCHOR });

export default withoutDocumentBackup;
