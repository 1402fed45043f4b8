import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

import { replaceOnce } from './replaceOnce';

const BEFORE_ANDROID_BLOCK = /^(?=android \{)/m;
const REQUIRE_KEY = `def missingKeySettings = [
    'WATER_STATION_STORE_FILE',
    'WATER_STATION_STORE_PASSWORD',
    'WATER_STATION_KEY_ALIAS',
    'WATER_STATION_KEY_PASSWORD',
].findAll { !project.findProperty(it) }

gradle.taskGraph.whenReady { graph ->
    if (missingKeySettings && graph.hasTask(':app:preReleaseBuild')) {
        throw new GradleException('A release must be signed with your own key. Set ' +
            missingKeySettings.join(', ') + ' in ~/.gradle/gradle.properties. See docs/building.md.')
    }
}

`;

const INSIDE_SIGNING_CONFIGS = /(?<=signingConfigs \{\n)/;
const RELEASE_KEY = `        release {
            if (!missingKeySettings) {
                storeFile = project.file(project.findProperty('WATER_STATION_STORE_FILE'))
                storePassword = project.findProperty('WATER_STATION_STORE_PASSWORD')
                keyAlias = project.findProperty('WATER_STATION_KEY_ALIAS')
                keyPassword = project.findProperty('WATER_STATION_KEY_PASSWORD')
            }
        }
`;

const DEBUG_KEY_IN_RELEASE = /(?<=release \{\s+)\/\/ Caution![^}]*?signingConfig signingConfigs\.debug/;

/**
 * Expo signs a release with its public debug key. Moving to a real key later forces an uninstall, which
 * wipes the ledger, so a release build stops until the maintainer's key is set.
 */
const withOwnSigningKey: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    let gradle = replaceOnce(mod.modResults.contents, BEFORE_ANDROID_BLOCK, REQUIRE_KEY);
    gradle = replaceOnce(gradle, INSIDE_SIGNING_CONFIGS, RELEASE_KEY);
    mod.modResults.contents = replaceOnce(
      gradle,
      DEBUG_KEY_IN_RELEASE,
      'signingConfig signingConfigs.release',
    );
    return mod;
  });

export default withOwnSigningKey;
