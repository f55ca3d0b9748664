import type { ReactNode } from "react";

import { ChangePasswordScreen } from "@/app/account/change-password-screen";
import { DisplayNameScreen } from "@/app/account/display-name-screen";
import { RecoveryKeyScreen } from "@/app/account/recovery-key-screen";
import { ReplaceRecoveryKeyScreen } from "@/app/account/replace-recovery-key-screen";
import { SessionsScreen } from "@/app/account/sessions-screen";
import { CanvasScreen } from "@/app/editor/canvas-screen";
import { MilestoneFormScreen } from "@/app/milestones/milestone-form-screen";
import { NoteViewerScreen } from "@/app/notes/note-viewer-screen";
import { PhotoScreen } from "@/app/photo/photo-screen";
import { PaywallScreen } from "@/app/premium/paywall-screen";
import { ScheduledScreen } from "@/app/schedule/scheduled-screen";
import { LanguageScreen } from "@/app/settings/language-screen";
import { LicensesScreen } from "@/app/settings/licenses-screen";
import { SettingsScreen } from "@/app/settings/settings-screen";
import { SharedCanvasScreen } from "@/app/together/shared-canvas-screen";
import { WidgetGuideScreen } from "@/app/widgets/widget-guide-screen";
import { WidgetStyleScreen } from "@/app/widgets/widget-style-screen";
import { CaptureHost } from "@/components/drawing/capture-host";
import { ArrivalBanner } from "@/components/notes/arrival-banner";
import { ErrorScreenBoundary } from "@/components/ui/error-screen";

import { SLIDE_UP_OPTIONS, Stack, STACK_OPTIONS } from "./stack";
import { TabNavigator } from "./tab-navigator";

export function CoupleNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      screenLayout={ErrorScreenBoundary}
      layout={({ children, state }) => (
        <CaptureHost>
          {children}
          <ArrivalBanner state={state} />
        </CaptureHost>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Canvas" component={CanvasScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="SharedCanvas" component={SharedCanvasScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="Photo" component={PhotoScreen} options={SLIDE_UP_OPTIONS} />
      {/* From iOS 26 a swipe anywhere goes back, which would compete with the pager. */}
      <Stack.Screen name="NoteViewer" component={NoteViewerScreen} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="MilestoneForm" component={MilestoneFormScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="Scheduled" component={ScheduledScreen} />
      <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
      <Stack.Screen name="WidgetStyle" component={WidgetStyleScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ReplaceRecoveryKey" component={ReplaceRecoveryKeyScreen} />
      <Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
      <Stack.Screen name="Sessions" component={SessionsScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP_OPTIONS} />
    </Stack.Navigator>
  );
}
