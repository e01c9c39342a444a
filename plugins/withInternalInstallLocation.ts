import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** An app on external storage misses the boot broadcast, and loses its jobs on an unmount. */
const withInternalInstallLocation: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest.$['android:installLocation'] = 'internalOnly';
    return manifestConfig;
  });

export default withInternalInstallLocation;
