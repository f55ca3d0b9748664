import { NativeModules } from "react-native";

type Emitter = { emit(eventName: string, payload?: unknown): void };

const expoModulesCore = jest.requireMock("expo-modules-core");
// jest-expo simulates Expo Go by default, in which the libraries disable background tasks.
const expoModulesByName = new Map<string, object | null>([["ExpoGo", null]]);

for (const functionName of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const requireDefaultMock = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name: string) =>
    expoModulesByName.has(name) ? expoModulesByName.get(name) : requireDefaultMock(name);
}

/** Must run before the library that requires `name` is imported. */
export function defineExpoModule<T extends object>(name: string, members: T): T & Emitter {
  const nativeModule = Object.assign(new expoModulesCore.NativeModule(), members, { __expo_module_name__: name });
  expoModulesByName.set(name, nativeModule);
  return nativeModule;
}

export function defineReactNativeModule<T extends object>(name: string, members: T): T {
  const nativeModule = { addListener() {}, removeListeners() {}, ...members };
  Object.defineProperty(NativeModules, name, { value: nativeModule, configurable: true });
  return nativeModule;
}
