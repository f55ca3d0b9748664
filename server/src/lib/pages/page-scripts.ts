import { CODE_ALPHABET, INVITE_CODE_LENGTH } from "@lovesprig/core";

/** Reads the code from the URL's fragment, which a browser never sends to the server. */
export const JOIN_SCRIPT = `
function showInvitation() {
  const code = /^#([${CODE_ALPHABET}]{${INVITE_CODE_LENGTH}})(?!\\w)/.exec(location.hash.toUpperCase())?.[1];
  const server = new URL(".", location).href.slice(0, -1);
  document.getElementById("invitation").hidden = !code;
  document.getElementById("incomplete").hidden = Boolean(code);
  document.getElementById("code").textContent = code;
  document.getElementById("open").href = "lovesprig://join?" + new URLSearchParams({ code, server });
}
addEventListener("hashchange", showInvitation);
showInvitation();
`;

/** Takes its messages from the form's data attributes. */
export const DELETION_SCRIPT = `
const form = document.getElementById("deletion");
const button = form.querySelector("button");
const errorElement = form.querySelector("[role=alert]");

function describeFailure(response) {
  if (response?.status === 400 || response?.status === 401) return form.dataset.refused;
  if (response?.status !== 429) return form.dataset.unavailable;
  const minutes = Math.ceil(response.headers.get("Retry-After") / 60) || 1;
  const waitTime = new Intl.RelativeTimeFormat(document.documentElement.lang).format(minutes, "minute");
  return form.dataset.limited.replace("%s", waitTime);
}

form.addEventListener("submit", async (event) => {
  event.preventDefault();
  button.disabled = true;
  errorElement.textContent = "";
  const response = await fetch("auth/account-deletion", {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(Object.fromEntries(new FormData(form))),
  }).catch(() => null);
  button.disabled = false;
  if (response?.status !== 204) {
    errorElement.textContent = describeFailure(response);
    return;
  }
  const result = document.getElementById("deleted");
  document.querySelector("main").replaceChildren(result);
  result.hidden = false;
  result.focus();
});
form.hidden = false;
`;
