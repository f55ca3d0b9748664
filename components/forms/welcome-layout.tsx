import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { Logo } from "@/components/ui/logo";

import { AccountLayout } from "./account-layout";

type WelcomeLayoutProps = { title?: string; message?: string; children: ReactNode };

/** The layout of the screens that lead from launch to Home. */
export function WelcomeLayout({ title = t("common.appName"), message, children }: WelcomeLayoutProps): ReactNode {
  return (
    <AccountLayout
      artwork={<Logo size={96} />}
      compactArtwork={<Logo size={52} />}
      title={title}
      message={message ?? t("forms.tagline")}
      isMessageHandwritten={message === undefined}
    >
      {children}
    </AccountLayout>
  );
}
