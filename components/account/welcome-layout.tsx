import type { ReactNode } from "react";

import { Logo } from "@/components/logo";

import { AccountLayout } from "./account-layout";

const TAGLINE = "Little notes, just for you two";

type WelcomeLayoutProps = { title?: string; message?: string; children: ReactNode };

/** The layout of the screens that lead from launch to Home. */
export function WelcomeLayout({ title = "Lovesprig", message, children }: WelcomeLayoutProps): ReactNode {
  return (
    <AccountLayout
      artwork={<Logo size={96} />}
      compactArtwork={<Logo size={52} />}
      title={title}
      message={message ?? TAGLINE}
      isMessageHandwritten={message === undefined}
    >
      {children}
    </AccountLayout>
  );
}
