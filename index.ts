import { createNativePlatform } from "@/native/create-native-platform";
import { registerApp } from "@/native/register-app";
import { createServices } from "@/services/create-services";

registerApp(createServices(createNativePlatform()));
