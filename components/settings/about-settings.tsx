import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListRow, RowGroup } from "@/components/ui/list-row";
import { useOpenWebPage } from "@/hooks/account/use-web-pages";
import { useAppVersion } from "@/hooks/device/use-app-version";

export function AboutSettings(): ReactNode {
  const navigation = useNavigation();
  const openWebPage = useOpenWebPage();
  const pages = [
    { name: "support", icon: "flag", title: t("settings.report") },
    { name: "privacy", icon: "shield-checkmark", title: t("pages.privacy.title") },
    { name: "terms", icon: "document-text", title: t("pages.terms.title") },
  ] as const;
  return (
    <RowGroup title={t("settings.about")}>
      {openWebPage &&
        pages.map(({ name, ...props }) => <ListRow key={name} {...props} onPress={() => openWebPage(name)} />)}
      <ListRow icon="code-slash" title={t("settings.licenses")} onPress={() => navigation.navigate("Licenses")} />
      <ListRow icon="information-circle" title={t("settings.version")} detail={useAppVersion()} />
    </RowGroup>
  );
}
