const { existsSync, readdirSync } = require("node:fs");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Directories of `src/` without React, Expo or three.js, highest first. */
const PURE_LAYERS = ["formats", "planning", "catalog", "astronomy", "models", "utils"];

/** Directories of `src/`, highest first. A layer imports only from the layers after it. */
const LAYERS = [
  "navigation",
  "screens",
  "features",
  "renderer",
  "components",
  "theme",
  "state",
  "storage",
  "services",
  ...PURE_LAYERS,
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex).map((higherLayer) => ({
    target: `src/${layer}`,
    from: `src/${higherLayer}`,
    except: higherLayer === "navigation" ? ["routes.ts"] : [],
    message: `src/${layer} must not import from the higher layer src/${higherLayer}.`,
  })),
);

const featureZones = (existsSync("src/features") ? readdirSync("src/features") : []).map(
  (feature) => ({
    target: `src/features/${feature}`,
    from: "src/features",
    except: [feature],
    message: "Features must not import each other. Compose them in a screen.",
  }),
);

const releaseZone = {
  target: ["src", "modules", "index.ts"],
  from: ["dev", "test", "e2e", "scripts", "benchmarks"],
  message: "Release code must not import development tooling.",
};

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "ios/", "android/"]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: true },
      "import/internal-regex": "^@(assets)?/",
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, releaseZone] },
      ],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "no-empty": "error",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
    },
  },
  {
    files: ["index.ts", "{src,dev,modules,scripts,benchmarks}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  {
    files: [`src/{${PURE_LAYERS.join(",")}}/**`],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(@?react|@?expo|three)",
              message: "The pure core must not import React, Expo or three.js.",
            },
          ],
        },
      ],
    },
  },
]);
