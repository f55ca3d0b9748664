import type { ConfigPlugin } from "expo/config-plugins";

const VERSION_PATTERN = /^\d{1,3}(\.\d{1,2}){3}$/;

/**
 * Derives both stores' build numbers from `version`, with two digits per part: 1.2.3 gives 1020300. `revision`
 * distinguishes further uploads of one version.
 */
const withBuildNumber: ConfigPlugin<{ revision?: string }> = (config, { revision }) => {
  const fullVersion = `${config.version}.${revision || 0}`;
  if (!VERSION_PATTERN.test(fullVersion))
    throw new Error(`Expected a version up to 999.99.99 and a build revision from 0 to 99, but got ${fullVersion}`);
  const buildNumber = fullVersion.split(".").reduce((total, part) => total * 100 + Number(part), 0);
  return {
    ...config,
    ios: { ...config.ios, buildNumber: String(buildNumber) },
    android: { ...config.android, versionCode: buildNumber },
  };
};

export default withBuildNumber;
