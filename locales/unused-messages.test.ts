import { readFileSync } from "node:fs";
import path from "node:path";
import ts from "typescript";
import { expect, it } from "vitest";

import { loadMessages, PLURAL_SUFFIX_PATTERN } from "@/test/support/messages";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "..");
const EXCLUDED_PATHS = ["**/node_modules", "**/dist", "**/*.test.*", "bench", "dev", "locales", "test"];
const READER_PATTERN = /^(findMessage|(.*\.)?t)$/s;

/** The type checker expands a key such as `plant.stage.${stage}` to the keys that it can take. */
function listReadKeys(): Set<string> {
  const filePaths = ts.sys
    .readDirectory(ROOT_DIRECTORY, [".ts", ".tsx"], EXCLUDED_PATHS, ["**/*"])
    .filter((filePath) => /\b(t|findMessage)\(/.test(readFileSync(filePath, "utf8")));
  const { config } = ts.readConfigFile(path.join(ROOT_DIRECTORY, "tsconfig.json"), ts.sys.readFile);
  const program = ts.createProgram(filePaths, ts.parseJsonConfigFileContent(config, ts.sys, ROOT_DIRECTORY).options);
  const checker = program.getTypeChecker();
  const keys = new Set<string>();

  function addKeys(call: ts.CallExpression): void {
    const [argument] = call.arguments;
    if (argument && ts.isStringLiteral(argument)) return void keys.add(argument.text);
    const keyType = checker.getResolvedSignature(call)!.getTypeParameterAtPosition(0);
    for (const type of keyType.isUnion() ? keyType.types : [keyType]) if (type.isStringLiteral()) keys.add(type.value);
  }
  function visitNode(node: ts.Node): void {
    if (ts.isCallExpression(node) && READER_PATTERN.test(node.expression.getText())) addKeys(node);
    ts.forEachChild(node, visitNode);
  }
  for (const filePath of filePaths) visitNode(program.getSourceFile(filePath)!);
  return keys;
}

it("reads every message somewhere in the release code", { timeout: 180_000 }, () => {
  const readKeys = listReadKeys();
  const keys = [...loadMessages("en").keys()];
  expect(keys.filter((key) => !readKeys.has(key.replace(PLURAL_SUFFIX_PATTERN, "")))).toEqual([]);
});
