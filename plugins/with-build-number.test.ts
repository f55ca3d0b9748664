import withBuildNumber from "./with-build-number";

const applyPlugin = (version: string, revision?: string) =>
  withBuildNumber({ name: "Lovesprig", slug: "lovesprig", version }, { revision });

it.each([
  ["1.0.0", undefined, 1_000_000],
  ["1.0.99", "99", 1_009_999],
  ["1.1.0", "", 1_010_000],
  ["12.3.4", "5", 12_030_405],
])("numbers version %s, revision %s as %i", (version, revision, expectedNumber) => {
  expect(applyPlugin(version, revision)).toMatchObject({
    ios: { buildNumber: String(expectedNumber) },
    android: { versionCode: expectedNumber },
  });
});

it.each([
  ["1.100.0", "0"],
  ["1.1.0-beta", "0"],
  ["1.1.0", "100"],
  ["1.1.0", "two"],
])("rejects version %s, revision %s", (version, revision) => {
  expect(() => applyPlugin(version, revision)).toThrow(`${version}.${revision}`);
});
