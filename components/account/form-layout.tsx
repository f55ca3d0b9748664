import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { DiscardGuard } from "@/components/discard-guard";
import { playHaptic } from "@/components/ui/haptics";
import { BackButton } from "@/components/ui/header";
import type { IconName } from "@/components/ui/icon";
import { useShowToast } from "@/components/ui/toast";
import type { FormSubmission } from "@/hooks/use-request-form";

import { AccountCard } from "./account-card";
import { AccountLayout } from "./account-layout";
import { ScreenEmblem } from "./screen-emblem";
import { SubmitButton } from "./submit-button";

type FormLayoutProps = {
  form: FormSubmission;
  icon: IconName;
  title: string;
  message: string;
  submitLabel: string;
  /** When set, success shows it as a toast and returns to the previous screen. */
  successMessage?: string;
  children: ReactNode;
};

/** A pushed screen that holds one form. */
export function FormLayout({
  form,
  icon,
  submitLabel,
  successMessage,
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
    <AccountLayout {...props} artwork={<ScreenEmblem icon={icon} />} navigationButton={<BackButton />}>
      <AccountCard>
        {children}
        <SubmitButton form={form} label={submitLabel} />
      </AccountCard>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSuccess} />
    </AccountLayout>
  );
}
