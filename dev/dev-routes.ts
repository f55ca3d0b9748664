/** The routes that the dev server adds to the API. */
export const DEV_ROUTES = {
  subscription: "/dev/subscription",
  clock: "/dev/clock",
  testLogins: "/dev/test-logins",
  previewConfig: "/dev/preview",
} as const;
