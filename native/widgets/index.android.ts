export { createAndroidWidgets as createNativeWidgets, registerWidgetTask } from "./android-widgets";
