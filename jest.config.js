/** Packages that ship only ES modules or untranspiled source. */
const TRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@rnmapbox",
  "@shopify/flash-list",
  "@exodus/bytes",
  "encoding-sniffer",
  "standard-navigation",
  "entities",
  "htmlparser2",
  "dom(handler|utils|elementtype|-serializer)",
  "flatbush",
  "flatqueue",
  "cookie",
  "content-disposition",
  "geojson-vt",
  "polylabel",
  "tinyqueue",
  "p-map",
  "d3-",
  "internmap",
];

const sharedOptions = {
  moduleNameMapper: {
    // Metro finds a density suffix by itself; Jest does not.
    "^@/assets/map/(.*)\\.png$": "<rootDir>/assets/map/$1@3x.png",
    "^@/assets/(.*)$": "<rootDir>/assets/$1",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join("|")}))`],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.tsx", "<rootDir>/test/platform/**/*.test.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setupReactNative.ts"],
  };
}

module.exports = {
  // The first route test of a run transforms the whole app.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/test/platform/"],
      transform: { "\\.[mc]?[jt]sx?$": ["@swc/jest", { jsc: { target: "es2022" } }] },
    },
    createPlatformProject("android"),
    createPlatformProject("ios"),
  ],
};
