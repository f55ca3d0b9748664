export { createIosWidgets as createNativeWidgets } from "./ios-widgets";

/** iOS widgets run in their own extension and never start the app's JavaScript. */
export function registerWidgetTask(): void {}
