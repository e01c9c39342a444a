import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const RECEIVER_NAME = 'app.sixpip.syncscheduler.BootReceiver';
const ACTION_NAMES = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
];

/** Declares the receiver that queues the sync jobs after a reboot or an app update. */
const withBootReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = manifestConfig.modResults;
    AndroidConfig.Permissions.ensurePermission(
      manifest,
      'android.permission.RECEIVE_BOOT_COMPLETED',
    );

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => receiver.$['android:name'] !== RECEIVER_NAME,
    );
    application.receiver = [
      ...otherReceivers,
      {
        // The system also delivers its broadcasts to a receiver that is not exported.
        $: { 'android:name': RECEIVER_NAME, 'android:exported': 'false' },
        'intent-filter': [
          { action: ACTION_NAMES.map((name) => ({ $: { 'android:name': name } })) },
        ],
      },
    ];
    return manifestConfig;
  });

export default withBootReceiver;
