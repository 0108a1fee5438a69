const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

/** Directories of src/, highest layer first. A directory imports only from the layers after its own. */
const LAYERS = [
  ["app"],
  ["home"],
  ["import", "export", "search"],
  ["exchange"],
  ["recording", "anchor", "measure", "community", "lakes"],
  ["tracks", "markers"],
  ["folders", "photos"],
  ["settings"],
  ["location"],
  ["map"],
  ["ui"],
  ["units", "database", "api"],
  ["geo", "system"],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `./src/${directory}`,
    from: [...LAYERS.slice(0, layerIndex + 1).flat(), "platform"]
      .filter((other) => other !== directory)
      .map((other) => `./src/${other}`),
    message: "Imports run one way; see LAYERS in eslint.config.js.",
  })),
);

const releaseZones = [
  { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./server", "./charts", "./bench"] },
  { target: ["./server", "./charts"], from: ["./dev", "./test", "./bench"] },
  { target: ["./src/App.tsx", "./src/services.ts"], from: "./src/platform" },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", ".cache", "android", "ios", "test-results"]),
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...layerZones, ...releaseZones] },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // tsc checks these, and parsing every dependency for them is slow.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommended],
    rules: { "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|wav|ttf)$"] }] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
