import { ACCOUNT_ROUTES } from "./account";
import { CANVAS_ROUTES } from "./canvas";
import { COUPLE_ROUTES } from "./couple";
import { MEDIA_ROUTES } from "./media";
import { MILESTONES_ROUTES } from "./milestones";
import { NOTES_ROUTES } from "./notes";
import { PLANT_ROUTES } from "./plant";
import { PREMIUM_ROUTES } from "./premium";

export const SESSION_ROUTES = {
  ...ACCOUNT_ROUTES,
  ...COUPLE_ROUTES,
  ...MEDIA_ROUTES,
  ...NOTES_ROUTES,
  ...CANVAS_ROUTES,
  ...PLANT_ROUTES,
  ...MILESTONES_ROUTES,
  ...PREMIUM_ROUTES,
};
