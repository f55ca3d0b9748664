import type { ReactNode } from "react";

import { NoteViewerScreen } from "@/app/note-viewer-screen";
import { WidgetGuideScreen } from "@/app/widget-guide-screen";
import { WidgetStyleScreen } from "@/app/widget-style-screen";

import { Stack, STACK_OPTIONS } from "./stack";
import { TabNavigator } from "./tab-navigator";

export function CoupleNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* From iOS 26 a swipe anywhere goes back, which would compete with the pager. */}
      <Stack.Screen name="NoteViewer" component={NoteViewerScreen} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
      <Stack.Screen name="WidgetStyle" component={WidgetStyleScreen} />
    </Stack.Navigator>
  );
}
