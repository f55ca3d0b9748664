/* eslint-disable @typescript-eslint/no-require-imports -- Each branch imports modules that throw on the other platform, and a phone must register its handlers synchronously. */
import { Platform } from "react-native";

if (Platform.OS === "web") {
  (require("./browser/start-browser-app") as typeof import("./browser/start-browser-app")).startBrowserApp();
} else {
  (require("./start-phone-app") as typeof import("./start-phone-app")).startPhoneApp();
}
