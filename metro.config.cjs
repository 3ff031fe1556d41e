const {getDefaultConfig} = require('@react-native/metro-config');

// The web view's script is a bundle of its own, which the app carries as text.
// It is built at each start, so that it cannot be older than the engine.
module.exports = async () => {
  const {writePlayerScript} = await import('./scripts/playerScript.js');
  await writePlayerScript();
  return getDefaultConfig(__dirname);
};
