module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  if (!isWeb) return { presets: ["babel-preset-expo"] };
  // A browser runs worklets as plain functions, so the copy of their source that a phone needs is left out.
  return {
    presets: [["babel-preset-expo", { reanimated: false }]],
    plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]]
  };
};
