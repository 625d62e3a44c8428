const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@assets/(.*)$": "<rootDir>/assets/$1",
};

// Global lookups are slow inside Jest's sandbox, and the core makes millions of `Math` calls.
const sandboxInjectedGlobals = ["Math"];

const untranspiledPackages = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
];

/** Runs every `.test.tsx` file under the Expo preset of `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    sandboxInjectedGlobals,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpNativeMocks.ts"],
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join("|")})`],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 120_000,
  // V8's compilation cache keeps about 35 MB for each whole-app test file. A worker that is never
  // restarted takes longer to free its heap than the 500 ms that Jest allows it to exit.
  workerIdleMemoryLimit: "500MB",
  projects: [
    {
      displayName: "node",
      sandboxInjectedGlobals,
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      transform: {
        "\\.[jt]sx?$": "babel-jest",
        "\\.(jpg|png)$": "jest-expo/src/preset/assetFileTransformer.js",
      },
      moduleNameMapper,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
