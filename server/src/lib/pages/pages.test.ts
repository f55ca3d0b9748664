import { createTranslator, LANGUAGES } from "@lovesprig/locales";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, describe, expect, it } from "vitest";

import {
  callApi,
  createAccount,
  createCouple,
  getOutcome,
  sendRequest,
  startTestServer,
  TEST_PASSWORD,
} from "@/test/support/test-server";

import { renderPage } from "./pages";

const PAGE_NAMES = ["join", "privacy", "terms", "support", "delete-account"] as const;
const ESCAPED_NAME = "&lt;b&gt;Ash&lt;/b&gt; &amp; $&amp; Co";

const directory = await mkdtemp(path.join(tmpdir(), "lovesprig-pages-"));
const server = await startTestServer({
  environment: {
    LOVESPRIG_OPERATOR_NAME: "<b>Ash</b> & $& Co",
    LOVESPRIG_OPERATOR_CONTACT: "hello@notes.example",
    LOVESPRIG_IOS_APP_ID: "ABCDE12345.app.lovesprig",
    LOVESPRIG_PAGES_DIRECTORY: directory,
    LOVESPRIG_RATE_LIMIT_MULTIPLIER: "1",
  },
});
afterAll(() => Promise.all([server.stop(), rm(directory, { recursive: true })]));

it.each(PAGE_NAMES)("serves /%s without a token, with the operator's name as text", async (name) => {
  const { status, headers, body } = await sendRequest(server, `GET /${name}`);
  expect(status).toBe(200);
  expect(headers.get("content-type")).toBe("text/html; charset=utf-8");
  expect(headers.get("content-security-policy")).toMatch(/^default-src 'none'; .*frame-ancestors 'none'$/);
  expect(String(body)).toContain(`This server is run by ${ESCAPED_NAME}`);
  expect(String(body)).toContain('href="mailto:hello@notes.example"');
  expect(String(body)).not.toContain("<b>");
});

it.each(PAGE_NAMES)("renders /%s completely without any operator setting", async (name) => {
  for (const language of LANGUAGES)
    expect(await renderPage(createTranslator({ language }), name)).not.toMatch(
      /undefined|\{\{|pages\.\w|href=""|mailto:/,
    );
});

it("sends reports to a contact page when the contact is a URL", async () => {
  const page = await renderPage(
    { ...createTranslator({ language: "en" }), operatorContact: "https://notes.example/help?a=1&b=2" },
    "support",
  );
  expect(page).toContain('href="https://notes.example/help?a=1&amp;b=2">Report abuse');
});

it("removes a trailing slash", async () => {
  expect((await fetch(`${server.url}/join/`)).url).toBe(`${server.url}/join`);
});

it("uses the operator's text for one page without a restart, and keeps the others", async () => {
  await writeFile(path.join(directory, "terms.html"), "<h2>Our terms</h2><p>{operatorName}, {operatorContact}</p>");
  const terms = String(await callApi(server, "GET /terms"));
  expect(terms).toContain(`<h2>Our terms</h2><p>${ESCAPED_NAME}, hello@notes.example</p>`);
  expect(terms).not.toContain("This agreement");
  expect(String(await callApi(server, "GET /privacy"))).toContain("Who can read your notes");
});

it("serves only the listed assets", async () => {
  expect((await sendRequest(server, "GET /page-assets/bold.ttf")).headers.get("content-type")).toBe("font/ttf");
  expect(await getOutcome(server, "GET /page-assets/icon.png")).toBe("404 NOT_FOUND");
});

it("associates the iOS app with the server's passwords", async () => {
  expect(await callApi(server, "GET /.well-known/apple-app-site-association")).toEqual({
    webcredentials: { apps: ["ABCDE12345.app.lovesprig"] },
  });
});

describe("POST /auth/account-deletion", () => {
  const ROUTE = "POST /auth/account-deletion";

  it("deletes the account of a loosely typed username, and ends its sessions and its couple", async () => {
    const [member, partner] = await createCouple(server);
    const credentials = { username: ` ${member.user.username.toUpperCase()} `, password: TEST_PASSWORD };
    expect(await getOutcome(server, ROUTE, credentials)).toBe("204");
    expect((await sendRequest(member, "GET /me")).body.reason).toBe("accountDeleted");
    expect((await callApi(partner, "GET /me")).couple).toBeNull();
    expect(await getOutcome(server, ROUTE, credentials)).toBe("401 SIGN_IN_FAILED");
  });

  it("shares one failure limit with sign-in", async () => {
    const account = await createAccount(server);
    const { username } = account.user;
    const routes = [ROUTE, "POST /auth/session"];
    for (let index = 0; index < 10; index += 1)
      expect(await getOutcome(server, routes[index % 2], { username, password: "wrong" })).toBe("401 SIGN_IN_FAILED");
    for (const route of routes)
      expect(await getOutcome(server, route, { username, password: TEST_PASSWORD })).toBe("429 RATE_LIMITED");
    expect(await getOutcome(account, "GET /me")).toBe("200");
  });
});

it.each([
  ["", "it-IT, ja;q=0.5, de;q=0.8", "de", "Datenschutz", 'href="terms"'],
  ["?lang=ja", "de", "ja", "プライバシーポリシー", 'href="terms?lang=ja"'],
  ["?lang=%22%3E", '"><b>, *', "en", "Privacy policy", 'href="terms"'],
])("serves /privacy%s with Accept-Language %j in %s", async (query, header, language, title, link) => {
  const { headers, body } = await sendRequest(server, `GET /privacy${query}`, undefined, { "Accept-Language": header });
  expect(headers.get("content-language")).toBe(language);
  expect(headers.get("vary")).toContain("Accept-Language");
  for (const text of [`<html lang="${language}">`, `<h1>${title}</h1>`, link]) expect(String(body)).toContain(text);
});
