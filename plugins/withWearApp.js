const { withDangerousMod, withSettingsGradle } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const MODULE_DECLARATION = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../watch/wear')
`;

/** Source files by resource path. `watch/wear/build.gradle` reads `android/wear-resources`. */
function getSharedResources(config, projectRoot) {
  const iconPath = config.android.adaptiveIcon.foregroundImage;
  return {
    'drawable-nodpi/launcher_foreground.png': path.join(projectRoot, iconPath),
    'font/nunito_semibold.ttf':
      require.resolve('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf'),
    'font/nunito_extrabold.ttf':
      require.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
  };
}

async function copySharedResources(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  const resources = Object.entries(getSharedResources(config, projectRoot));
  for (const [resourcePath, sourcePath] of resources) {
    await cp(sourcePath, path.join(platformProjectRoot, 'wear-resources', resourcePath));
  }
  return config;
}

function declareModule(config) {
  if (!config.modResults.contents.includes(MODULE_DECLARATION)) {
    config.modResults.contents += MODULE_DECLARATION;
  }
  return config;
}

/** Adds the Wear OS app in `watch/wear` to the Android project, with the phone's icon and fonts. */
module.exports = function withWearApp(config) {
  const configWithModule = withSettingsGradle(config, declareModule);
  return withDangerousMod(configWithModule, ['android', copySharedResources]);
};
