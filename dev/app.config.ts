// Expo transpiles only this file; the hook lets it import the root's config.
import "tsx/cjs";

export { default } from "../app.config";
