import type { ENGLISH_CATALOGUE } from "./en";

type Catalogue = typeof ENGLISH_CATALOGUE;

/** `catalogues.test.ts` compares a translation's keys with English. At run time, a missing message falls back to it. */
export type MessageGroup = { readonly [key: string]: string | MessageGroup };

type PlaceholderName<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? (Name extends `${infer BareName},${string}` ? BareName : Name) | PlaceholderName<Rest>
  : never;

type MessageEntry<Group, Prefix extends string = ""> = {
  [Key in keyof Group & string]: Group[Key] extends string
    ? Key extends `${infer BaseKey}_${"one" | "other"}`
      ? { key: `${Prefix}${BaseKey}`; names: PlaceholderName<Group[Key]> | "count" }
      : { key: `${Prefix}${Key}`; names: PlaceholderName<Group[Key]> }
    : MessageEntry<Group[Key], `${Prefix}${Key}.`>;
}[keyof Group & string];

type PlaceholderNamesByKey = { [Entry in MessageEntry<Catalogue> as Entry["key"]]: Entry["names"] };

export type MessageKey = keyof PlaceholderNamesByKey;

/** A message with placeholders or plural forms requires a value for each. */
export type MessageArguments<Key extends MessageKey> = [PlaceholderNamesByKey[Key]] extends [never]
  ? []
  : [values: Record<PlaceholderNamesByKey[Key], string | number | undefined>];

export type Translate = <Key extends MessageKey>(key: Key, ...values: MessageArguments<Key>) => string;
