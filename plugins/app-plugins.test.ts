import type { ConfigPlugin, ExportedConfig } from "expo/config-plugins";

import withAccentColor from "./with-accent-color";
import withDeliveryService from "./with-delivery-service";
import withSingleUseLaunchUrl from "./with-single-use-launch-url";
import withoutHostedPush from "./without-hosted-push";
import withoutUnusedPermissions from "./without-unused-permissions";

const MAIN_ACTIVITY_SOURCE = "  override fun onCreate(savedInstanceState: Bundle?) {\n    super.onCreate(null)\n  }";

/** Runs the mod twice, because prebuild without `--clean` passes it its own output. */
async function runMod(plugin: ConfigPlugin, platform: "ios" | "android", modName: string, input: object) {
  let modResults: any = input;
  for (let runIndex = 0; runIndex < 2; runIndex += 1) {
    const config: ExportedConfig = plugin({ name: "Lovesprig", slug: "lovesprig" });
    const mod = Reflect.get(config.mods![platform]!, modName);
    ({ modResults } = await mod({ ...config, modResults, modRequest: {} }));
  }
  return modResults;
}

async function runManifestMod(plugin: ConfigPlugin, permissionNames: string[] = []) {
  const manifest = {
    $: {},
    "uses-permission": permissionNames.map((name) => ({ $: { "android:name": `android.permission.${name}` } })),
    application: [{ $: { "android:name": ".MainApplication" }, service: [{ $: { "android:name": ".OtherService" } }] }],
  };
  return (await runMod(plugin, "android", "manifest", { manifest })).manifest;
}

it("declares one private foreground service beside the existing ones", async () => {
  expect((await runManifestMod(withDeliveryService)).application[0].service).toMatchObject([
    { $: { "android:name": ".OtherService" } },
    {
      $: { "android:exported": "false", "android:foregroundServiceType": "specialUse|shortService" },
      property: [{ $: { "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE" } }],
    },
  ]);
});

it("removes unused permissions and limits storage access to Android 10", async () => {
  const manifest = await runManifestMod(withoutUnusedPermissions, [
    "INTERNET",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(manifest["uses-permission"].filter(({ $ }: any) => $["tools:node"] !== "remove")).toMatchObject([
    { $: { "android:name": "android.permission.INTERNET" } },
    { $: { "android:name": "android.permission.WRITE_EXTERNAL_STORAGE", "android:maxSdkVersion": "29" } },
  ]);
});

it("removes the APNs entitlement and keeps the others", async () => {
  const appGroups = { "com.apple.security.application-groups": ["group.app.lovesprig"] };
  const entitlements = { ...appGroups, "aps-environment": "development" };
  expect(await runMod(withoutHostedPush, "ios", "entitlements", entitlements)).toEqual(appGroups);
});

it("disables Firebase's automatic initialisation", async () => {
  expect((await runManifestMod(withoutHostedPush)).application[0]["meta-data"]).toContainEqual({
    $: { "android:name": "firebase_messaging_auto_init_enabled", "android:value": "false" },
  });
});

it("clears a replayed launch URL before Expo reads it", async () => {
  const { contents } = await runMod(withSingleUseLaunchUrl, "android", "mainActivity", {
    contents: MAIN_ACTIVITY_SOURCE,
  });
  expect(contents.match(/intent\.data = null|super\.onCreate/g)).toEqual(["intent.data = null", "super.onCreate"]);
});

it("fails when the activity template has no onCreate call", async () => {
  await expect(runMod(withSingleUseLaunchUrl, "android", "mainActivity", { contents: "" })).rejects.toThrow("onCreate");
});

it("sets the theme's accent colour for both schemes", async () => {
  const plugin: ConfigPlugin = (config) => withAccentColor(config, { light: "#111111", dark: "#EEEEEE" });
  const readResources = async (modName: string) =>
    (await runMod(plugin, "android", modName, { resources: {} })).resources;

  expect((await readResources("colors")).color).toEqual([{ $: { name: "colorAccent" }, _: "#111111" }]);
  expect((await readResources("colorsNight")).color).toEqual([{ $: { name: "colorAccent" }, _: "#EEEEEE" }]);
  expect((await readResources("styles")).style[0].item).toEqual([
    { $: { name: "colorAccent" }, _: "@color/colorAccent" },
  ]);
});
