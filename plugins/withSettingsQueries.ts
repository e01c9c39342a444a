import { isDeepStrictEqual } from 'node:util';

import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import SETTINGS_ACTIONS from '../src/platform/android/settingsActions.json';

const SETTINGS_QUERIES = {
  intent: Object.values(SETTINGS_ACTIONS).map((name) => ({
    action: [{ $: { 'android:name': name } }],
  })),
};

/** `Linking.sendIntent` resolves an action first, which from Android 11 needs a `<queries>` entry. */
const withSettingsQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { queries } = manifestConfig.modResults.manifest;
    if (!queries.some((entry) => isDeepStrictEqual(entry, SETTINGS_QUERIES))) {
      queries.push(SETTINGS_QUERIES);
    }
    return manifestConfig;
  });

export default withSettingsQueries;
