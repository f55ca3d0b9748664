/** The routes that the dev server adds to the API. All but `subscription` exist only beside the preview page. */
export const DEV_ROUTES = {
  subscription: "/dev/subscription",
  preview: "/dev/preview",
  clock: "/dev/clock",
  testLogin: "/dev/test-login",
} as const;

/** The response of each preview route. */
export type PreviewState = { phoneOrigins: string[]; clockOffsetMs: number; testLoginPassword: string };
