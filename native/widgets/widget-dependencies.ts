import type { Services } from "@/services/create-services";
import type { Platform } from "@/services/platform";

export type WidgetDependencies = Pick<Platform, "clock" | "documentFiles">;

export type WidgetTaskServices = Pick<Services, "platform" | "restoreState" | "sync" | "widgetSnapshot">;
