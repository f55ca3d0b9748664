import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, type ReactNode } from "react";

import { BackButton } from "@/components/ui/header";
import type { IconName } from "@/components/ui/icon";
import { playHaptic } from "@/hooks/ui/haptics";
import type { FormSubmission } from "@/hooks/ui/use-request-form";
import { useShowToast } from "@/hooks/ui/use-show-toast";

import { AccountCard } from "./account-card";
import { AccountLayout } from "./account-layout";
import { DiscardGuard } from "./discard-guard";
import { IconCard } from "./icon-card";
import { SubmitButton } from "./submit-button";

type FormLayoutProps = {
  form: FormSubmission;
  icon?: IconName;
  title: string;
  message: string;
  submitLabel: string;
  /** When set, success shows it as a toast and returns to the previous screen. */
  successMessage?: string;
  /** False lets the user leave without a question, for input that is nothing to lose. */
  isGuarded?: boolean;
  /** Shown below the card. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A pushed screen that holds one form. */
export function FormLayout({
  form,
  icon,
  submitLabel,
  successMessage,
  isGuarded = true,
  footer,
  children,
  ...props
}: FormLayoutProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const handleSuccess = useEffectEvent(() => {
    if (successMessage === undefined) return;
    playHaptic("success");
    showToast(successMessage);
    navigation.goBack();
  });
  // An effect runs after the render that disables the guard.
  useEffect(() => void (form.isSuccess && handleSuccess()), [form.isSuccess]);
  return (
    <AccountLayout {...props} artwork={icon && <IconCard icon={icon} />} navigationButton={<BackButton />}>
      <AccountCard>
        {children}
        <SubmitButton form={form} label={submitLabel} />
      </AccountCard>
      {footer}
      <DiscardGuard hasUnsavedChanges={isGuarded && form.isDirty && !form.isSuccess} />
    </AccountLayout>
  );
}
