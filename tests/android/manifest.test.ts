import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { findLinkedProjects } from './findLinkedProjects';
import { findKotlinSubclasses } from './readLocalModules';
import { PROJECT_ROOT, runExpoTool } from '../../scripts/runExpoTool';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'src'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

// Prebuild writes android/ and edits package.json, so it runs in a copy of the project.
const projectCopy = mkdtempSync(path.join(tmpdir(), 'sixpip-prebuild-'));
const appDirectory = path.join(projectCopy, 'android/app');
let appManifest: Manifest;
/** The app's manifest and those of the autolinked projects, which Gradle merges. */
let allManifests: Manifest[];

function runPrebuild(...options: string[]) {
  const args = ['prebuild', '--platform=android', '--no-install', ...options];
  return runExpoTool('expo', args, projectCopy);
}

async function readManifest(projectDirectory: string) {
  const { manifest } = await XML.readXMLAsync({ path: path.join(projectDirectory, MANIFEST_PATH) });
  return manifest as Manifest;
}

function getName(element: { $: { 'android:name': string } }) {
  return element.$['android:name'];
}

function findOwnComponents(tagName: 'service' | 'receiver') {
  return allManifests
    .flatMap((manifest) => manifest.application?.[0]?.[tagName] ?? [])
    .filter((component) => getName(component).startsWith('app.sixpip.'));
}

beforeAll(async () => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectCopy, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
  await runPrebuild();

  const libraryDirectories = (await findLinkedProjects())
    .map(({ sourceDir }) => sourceDir)
    .filter((directory) => existsSync(path.join(directory, MANIFEST_PATH)));
  appManifest = await readManifest(appDirectory);
  allManifests = [appManifest, ...(await Promise.all(libraryDirectories.map(readManifest)))];
});

afterAll(() => rmSync(projectCopy, { recursive: true }));

describe('the generated Android project', () => {
  it('requests exactly the permissions that the features use', () => {
    const elements = allManifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const blockedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    const names = [...new Set(elements.map(getName))].filter(
      (name) => !blockedNames.includes(name),
    );

    expect(names.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it('cannot be moved to external storage', () => {
    expect(appManifest.$['android:installLocation']).toBe('internalOnly');
  });

  it('is excluded from backups', () => {
    expect(appManifest.application?.[0]?.$['android:allowBackup']).toBe('false');
  });

  it('passes hardware Back to React Native', () => {
    expect(appManifest.application?.[0]?.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  it('allows every orientation', () => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest: appManifest });

    expect(mainActivity.$['android:screenOrientation']).toBe('unspecified');
  });

  it('declares a private receiver for a reboot and an update', () => {
    expect(findOwnComponents('receiver')).toEqual([
      {
        $: { 'android:name': 'app.sixpip.syncscheduler.BootReceiver', 'android:exported': 'false' },
        'intent-filter': [
          {
            action: [
              { $: { 'android:name': 'android.intent.action.BOOT_COMPLETED' } },
              { $: { 'android:name': 'android.intent.action.MY_PACKAGE_REPLACED' } },
            ],
          },
        ],
      },
    ]);
  });

  it('declares private services for the countdown and the sync job', () => {
    expect(findOwnComponents('service').map(({ $ }) => $)).toMatchObject([
      {
        'android:name': 'app.sixpip.countdownoverlay.CountdownService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'specialUse',
      },
      {
        'android:name': 'app.sixpip.syncscheduler.SyncJobService',
        'android:exported': 'false',
        'android:permission': 'android.permission.BIND_JOB_SERVICE',
      },
    ]);
  });

  it('names a Kotlin class in each of its receivers and services', () => {
    const components = [...findOwnComponents('receiver'), ...findOwnComponents('service')];
    const classNames = ['BroadcastReceiver', 'JobService', 'Service'].flatMap(findKotlinSubclasses);

    expect(classNames).toEqual(expect.arrayContaining(components.map(getName)));
  });

  it("replaces Expo's headless app loader with the one that retains the runtime", () => {
    const loaderEntries = allManifests
      .flatMap((manifest) => manifest.application?.[0]?.['meta-data'] ?? [])
      .filter((entry) => getName(entry) === 'org.unimodules.core.AppLoader#react-native-headless');

    expect(loaderEntries.map(({ $ }) => $)).toMatchObject([
      { 'android:value': 'app.sixpip.syncscheduler.RetainingAppLoader', 'tools:node': 'replace' },
      { 'android:value': 'expo.modules.adapters.react.apploader.RNHeadlessAppLoader' },
    ]);
  });

  it('can resolve each settings page that the app opens', () => {
    const actionNames = appManifest.queries
      .flatMap(({ intent = [] }) => intent)
      .flatMap(({ action = [] }) => action.map(getName));

    expect(actionNames.filter((name) => name.startsWith('android.settings.'))).toEqual([
      'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
      'android.settings.DATE_SETTINGS',
      'android.settings.LOCATION_SOURCE_SETTINGS',
      'android.settings.APP_NOTIFICATION_SETTINGS',
    ]);
  });

  it('has no Firebase configuration, so that the push client in expo-notifications stays off', () => {
    const buildScript = readFileSync(path.join(appDirectory, 'build.gradle'), 'utf8');

    expect(buildScript).not.toContain('google-services');
  });

  it('keeps the same manifest when prebuild runs on it again', async () => {
    await runPrebuild('--no-clean');

    expect(await readManifest(appDirectory)).toEqual(appManifest);
  });
});
