// Fakes of the native halves of the libraries, modelled on their Swift, Kotlin and Java source.
// Import this module before the adapters, so that the libraries' own JavaScript runs on top of it.
export * from "./background";
export * from "./device";
export * from "./device-lock";
export * from "./file-system";
export * from "./network";
export * from "./notifications";
