import { ACCOUNT_MESSAGES } from "./account";
import { CARDS_MESSAGES } from "./cards";
import { COMMON_MESSAGES } from "./common";
import { COUPLE_MESSAGES } from "./couple";
import { EDITOR_MESSAGES } from "./editor";
import { ERRORS_MESSAGES } from "./errors";
import { EXPORT_MESSAGES } from "./export";
import { FORMATTING_MESSAGES } from "./formatting";
import { FORMS_MESSAGES } from "./forms";
import { HISTORY_MESSAGES } from "./history";
import { HOME_MESSAGES } from "./home";
import { MILESTONES_MESSAGES } from "./milestones";
import { NOTES_MESSAGES } from "./notes";
import { NOTIFICATIONS_MESSAGES } from "./notifications";
import { ONBOARDING_MESSAGES } from "./onboarding";
import { PAGES_MESSAGES } from "./pages";
import { PERMISSIONS_MESSAGES } from "./permissions";
import { PHOTO_MESSAGES } from "./photo";
import { PLANT_MESSAGES } from "./plant";
import { PREMIUM_MESSAGES } from "./premium";
import { PRIVACY_MESSAGES } from "./privacy";
import { REPLIES_MESSAGES } from "./replies";
import { SCHEDULE_MESSAGES } from "./schedule";
import { SETTINGS_MESSAGES } from "./settings";
import { STICKERS_MESSAGES } from "./stickers";
import { SYNC_MESSAGES } from "./sync";
import { TOGETHER_MESSAGES } from "./together";
import { VALIDATION_MESSAGES } from "./validation";
import { WIDGETS_MESSAGES } from "./widgets";

export const ENGLISH_CATALOGUE = {
  account: ACCOUNT_MESSAGES,
  cards: CARDS_MESSAGES,
  common: COMMON_MESSAGES,
  couple: COUPLE_MESSAGES,
  editor: EDITOR_MESSAGES,
  errors: ERRORS_MESSAGES,
  export: EXPORT_MESSAGES,
  formatting: FORMATTING_MESSAGES,
  forms: FORMS_MESSAGES,
  history: HISTORY_MESSAGES,
  home: HOME_MESSAGES,
  milestones: MILESTONES_MESSAGES,
  notes: NOTES_MESSAGES,
  notifications: NOTIFICATIONS_MESSAGES,
  onboarding: ONBOARDING_MESSAGES,
  pages: PAGES_MESSAGES,
  permissions: PERMISSIONS_MESSAGES,
  photo: PHOTO_MESSAGES,
  plant: PLANT_MESSAGES,
  premium: PREMIUM_MESSAGES,
  privacy: PRIVACY_MESSAGES,
  replies: REPLIES_MESSAGES,
  schedule: SCHEDULE_MESSAGES,
  settings: SETTINGS_MESSAGES,
  stickers: STICKERS_MESSAGES,
  sync: SYNC_MESSAGES,
  together: TOGETHER_MESSAGES,
  validation: VALIDATION_MESSAGES,
  widgets: WIDGETS_MESSAGES,
};
