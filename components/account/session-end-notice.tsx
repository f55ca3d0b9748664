import type { SessionEndReason } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { NoticeCard } from "@/components/forms/notice-card";

type SessionEndNoticeProps = { reason: SessionEndReason | "unknown" };

export function SessionEndNotice({ reason }: SessionEndNoticeProps): ReactNode {
  return (
    <NoticeCard
      icon="lock-closed"
      title={t(`account.sessionEnd.${reason}.title`)}
      message={t(`account.sessionEnd.${reason}.message`)}
    />
  );
}
