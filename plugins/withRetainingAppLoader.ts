import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const META_DATA_NAME = 'org.unimodules.core.AppLoader#react-native-headless';
const LOADER_CLASS_NAME = 'app.sixpip.syncscheduler.RetainingAppLoader';

/** Replaces the loader that expo-modules-core declares, and that expo-task-manager starts. */
const withRetainingAppLoader: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, META_DATA_NAME);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      {
        $: {
          'android:name': META_DATA_NAME,
          'android:value': LOADER_CLASS_NAME,
          'tools:node': 'replace',
        },
      },
    ];
    return manifestConfig;
  });

export default withRetainingAppLoader;
