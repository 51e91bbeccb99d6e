const unusedModules = require("./unused-modules");

const ES_MODULE_PACKAGES = "react-native|@react-native|expo|@expo|@sentry|sentry-expo|standard-navigation|make-plural";

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babel] = preset.transform["\\.[jt]sx?$"];
  return {
    ...preset,
    displayName: platform,
    roots: ["<rootDir>/src"],
    testMatch: ["**/__tests__/**/*.test.js", `**/__tests__/**/*.test.${platform}.js`],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleFileExtensions: [...preset.moduleFileExtensions, "mjs"],
    modulePaths: ["<rootDir>/node_modules"],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      [`^(${unusedModules.join("|")})$`]: "<rootDir>/src/testing/empty-module.js",
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@rules/(.*)$": "<rootDir>/../rules/$1",
      "^dayjs(.*)$": "<rootDir>/node_modules/dayjs$1",
      "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js"
    },
    transform: {
      ...preset.transform,
      "\\.mjs$": ["babel-jest", { ...babel, configFile: require.resolve("./babel.config.js") }]
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`, ...preset.transformIgnorePatterns.slice(1)],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.js"]
  };
}

module.exports = { projects: [project("android"), project("ios")], testTimeout: 120_000 };
