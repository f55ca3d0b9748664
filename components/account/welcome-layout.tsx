import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Logo } from "@/components/logo";

import { AccountLayout } from "./account-layout";

const MAX_LOGO_SIZE = 96;
const LOGO_HEIGHT_RATIO = 0.11;

type WelcomeLayoutProps = { title?: string; message?: string; children: ReactNode };

/** The layout of the screens that lead from launch to Home. */
export function WelcomeLayout({
  title = "Lovesprig",
  message = "Little notes, just for the two of you.",
  children,
}: WelcomeLayoutProps): ReactNode {
  const logoSize = Math.min(MAX_LOGO_SIZE, Math.round(useWindowDimensions().height * LOGO_HEIGHT_RATIO));
  return (
    <AccountLayout artwork={<Logo size={logoSize} />} title={title} message={message}>
      {children}
    </AccountLayout>
  );
}
