import { registerApp } from "@/app/register-app";
import { createServices } from "@/services/create-services";
import { createNativePlatform } from "@/services/platform/native/create-native-platform";

registerApp(createServices(createNativePlatform()));
