import { createTranslator, LANGUAGES, type Language } from "@lovesprig/locales";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { getWidgetDefinition, WIDGET_KINDS } from "../widgets/widget-definitions";

const FIELDS = ["label", "description"] as const;
const PICKER_TEXTS = WIDGET_KINDS.flatMap((kind) => FIELDS.map((field) => ({ kind, field })));

type PickerText = (typeof PICKER_TEXTS)[number];

function translateText({ kind, field }: PickerText, language: Language): string {
  return createTranslator({ language }).t(`widgets.picker.${kind}.${field}`);
}

/** react-native-android-widget derives the same name for a description. */
export function getAndroidStringName({ kind, field }: PickerText): string {
  return `widget_${getWidgetDefinition(kind).name.toLowerCase()}_${field}`;
}

export function listAndroidPickerStrings(language: Language): [name: string, value: string][] {
  return PICKER_TEXTS.map((text) => [getAndroidStringName(text), translateText(text, language)]);
}

/** SwiftUI looks up each English literal of the generated sources in the extension's `Localizable.strings`. */
export function writeIosPickerStrings(resourceDirectory: string): void {
  for (const language of LANGUAGES) {
    const directory = path.join(resourceDirectory, `${language}.lproj`);
    const lines = PICKER_TEXTS.map(
      (text) => `${JSON.stringify(translateText(text, "en"))} = ${JSON.stringify(translateText(text, language))};\n`,
    );
    mkdirSync(directory, { recursive: true });
    writeFileSync(path.join(directory, "Localizable.strings"), lines.join(""));
  }
}
