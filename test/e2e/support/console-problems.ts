import type { ConsoleMessage, Page } from "@playwright/test";

/** Chromium logs every refused request and handshake itself, also those that the app handles. */
function isHandledNetworkFailure(message: ConsoleMessage, appOrigins: string[]): boolean {
  const isAppResource = appOrigins.some((origin) => message.location().url.includes(`${origin}/`));
  if (/^WebSocket connection to .* failed/.test(message.text())) return true;
  return !isAppResource && /^Failed to load resource(?!.*status of 500)/.test(message.text());
}

/** Returns a list that receives the page's console errors, warnings and uncaught exceptions. */
export function collectConsoleProblems(page: Page, appOrigins: string[]): string[] {
  const problems: string[] = [];
  page.on("pageerror", (error) => problems.push(`uncaught: ${error.stack ?? error.message}`));
  page.on("console", (message) => {
    if (["error", "warning"].includes(message.type()) && !isHandledNetworkFailure(message, appOrigins))
      problems.push(`${message.type()}: ${message.text()} (${message.location().url})`);
  });
  return problems;
}
