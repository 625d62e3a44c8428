import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import { Language, Parser } from "web-tree-sitter";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
const KOTLIN_DIRECTORY = "android/src/main/java/expo/modules/storebilling";

function resolveBillingModule(platform) {
  const cliPath = require.resolve("expo/bin/autolinking");
  const output = execFileSync(
    process.execPath,
    [cliPath, "resolve", "--platform", platform, "--json"],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: "utf8",
    },
  );
  return JSON.parse(output).modules.find(({ packageName }) => packageName === "store-billing");
}

async function hasSyntaxError(language, sourceText) {
  await Parser.init();
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
  const parser = new Parser();
  parser.setLanguage(await Language.load(new Uint8Array(readFileSync(grammarPath))));
  return parser.parse(sourceText).rootNode.hasError;
}

describe("autolinking", () => {
  test("discovers the Swift module", () => {
    expect(resolveBillingModule("apple")).toMatchObject({
      pods: [{ podName: "StoreBilling" }],
      modules: [{ class: "StoreBillingModule" }],
    });
  });

  test("discovers the Kotlin module", () => {
    expect(resolveBillingModule("android")).toMatchObject({
      projects: [{ modules: [{ classifier: "expo.modules.storebilling.StoreBillingModule" }] }],
    });
  });
});

describe("native syntax", () => {
  test.each([
    ["ios/StoreBillingModule.swift", "swift"],
    [`${KOTLIN_DIRECTORY}/StoreBillingModule.kt`, "kotlin"],
    [`${KOTLIN_DIRECTORY}/PlayBillingClient.kt`, "kotlin"],
  ])("parses %s", async (relativePath, language) => {
    const sourcePath = path.join(PROJECT_DIRECTORY, "modules/store-billing", relativePath);

    expect(await hasSyntaxError(language, readFileSync(sourcePath, "utf8"))).toBe(false);
  });

  test.each(["swift", "kotlin"])("detects a syntax error in %s", async (language) => {
    expect(await hasSyntaxError(language, "class Unclosed { (")).toBe(true);
  });
});
