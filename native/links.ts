import * as Linking from "expo-linking";
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from "expo-notifications";

import type { Links } from "@/services/platform";

/**
 * Both native modules store their latest tap before they emit its event. Consuming the stored value, instead of the
 * event's, delivers a tap once whether it precedes or follows the subscription.
 */
function consumePendingUrls(): string[] {
  const linkUrl = Linking.getLinkingURL();
  if (linkUrl) Linking.clearInitialURL();
  const response = getLastNotificationResponse();
  if (response) clearLastNotificationResponse();
  return [linkUrl, response?.notification.request.content.data?.url].filter((url) => typeof url === "string");
}

export const links: Links = {
  subscribe(listener) {
    const deliverPendingUrls = (): void => consumePendingUrls().forEach((url) => listener(url));
    const subscriptions = [
      Linking.addEventListener("url", deliverPendingUrls),
      addNotificationResponseReceivedListener(deliverPendingUrls),
    ];
    // A subscriber's navigator is not ready until the effects of the current commit have run.
    const timer = setTimeout(deliverPendingUrls, 0);
    return () => {
      clearTimeout(timer);
      for (const subscription of subscriptions) subscription.remove();
    };
  },
  openSettings: () => Linking.openSettings(),
  openWebPage: async (url) => void (await Linking.openURL(url)),
};
