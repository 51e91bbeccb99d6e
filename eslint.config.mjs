import path from "node:path";
import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import importPlugin from "eslint-plugin-import";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const root = import.meta.dirname;
const APP = ["mobile/{app,src}/**/*.{js,mjs}"];
const TESTS = ["**/__tests__/**", "**/testing/**"];

const FOR_SERVICES_ONLY = ["axios", "@react-native-async-storage/async-storage"];
const LOADED_LATE = ["@gorhom/bottom-sheet", "react-native-gesture-handler", "react-native-reanimated"].map((name) => ({
  name,
  message: "The first screen must not wait for this. Use it through components/gestures."
}));

// This resolver is here for aliases and packages' `exports`; nothing is type-checked.
const resolver = {
  typescript: {
    alias: { "@": [path.join(root, "mobile/src")], "@rules": [path.join(root, "rules")] },
    extensions: [".js", ".mjs", ".json"]
  }
};

/** Each of `layers` may import those after it, never those before. */
const oneWay = (layers) => layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));

const IMPORT_DIRECTIONS = [
  ...oneWay(["mobile/app", ...["screens", "components", "state", "services"].map((layer) => `mobile/src/${layer}`)]),
  { target: "mobile/src/design", from: "mobile/src", except: ["./design"] },
  { target: "mobile", from: "backend" },
  { target: "backend", from: ["mobile", "scripts"] },
  { target: "rules", from: ["backend", "mobile"] },
  { target: "backend/db", from: "backend", except: ["./db", "./http/refusals.mjs"] },
  {
    target: "backend/!(demo)/**/!(*routes).mjs",
    from: "backend/!(http)/**/*routes.mjs",
    message: "Routes call operations, not the other way round."
  },
  {
    target: ["backend/!(demo)/**", "backend/!(cli).mjs"],
    from: "backend/demo",
    message: "Production must never load the demo."
  }
];

export default defineConfig([
  globalIgnores(["mobile/{dist,.expo,android,ios}", "test-results", "playwright-report"]),
  js.configs.recommended,
  {
    ignores: APP,
    extends: [importPlugin.flatConfigs.recommended],
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    settings: { "import/resolver": resolver },
    // Most Node packages are CommonJS, whose default export this plugin cannot see.
    rules: { "import/default": "off" }
  },
  {
    files: APP,
    extends: [expo],
    settings: { "import/resolver": resolver, react: { version: "19.2" } }
  },
  { files: ["mobile/src/**/__tests__/**", "mobile/src/testing/**"], languageOptions: { globals: globals.jest } },
  { files: TESTS, languageOptions: { globals: globals.node } },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": ["error", { destructuring: "all" }],
      "import/named": "error",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off"
    }
  },
  {
    ignores: TESTS,
    rules: { "import/no-restricted-paths": ["error", { basePath: root, zones: IMPORT_DIRECTIONS }] }
  },
  { files: ["rules/**"], ignores: TESTS, rules: { "import/no-nodejs-modules": "error" } },
  {
    files: ["backend/**"],
    ignores: [...TESTS, "backend/config.mjs"],
    rules: { "no-restricted-properties": ["error", { object: "process", property: "env", message: "Use config.mjs." }] }
  },
  {
    files: ["mobile/app/**", "mobile/src/{screens,components}/**"],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", ...FOR_SERVICES_ONLY, ...LOADED_LATE] }
  },
  {
    files: ["mobile/src/components/gestures/**"],
    rules: { "no-restricted-imports": ["error", ...FOR_SERVICES_ONLY] }
  }
]);
