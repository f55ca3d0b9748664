import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { LinkRow } from "@/components/forms/link-row";
import { Button } from "@/components/ui/button";
import { useOpenWebPage } from "@/hooks/account/use-web-pages";

export function LegalLinks(): ReactNode {
  const openWebPage = useOpenWebPage();
  if (!openWebPage) return null;
  return (
    <LinkRow caption={t("account.agreement")}>
      {(["terms", "privacy"] as const).map((name) => (
        <Button
          key={name}
          label={t(`pages.${name}.title`)}
          variant="text"
          isCompact
          onPress={() => openWebPage(name)}
        />
      ))}
    </LinkRow>
  );
}
