import { runExpoTool } from '../../scripts/runExpoTool';

export interface LinkedProject {
  sourceDir: string;
  /** Present in Expo modules only. */
  modules?: { classifier: string }[];
}

async function runAutolinking(command: string) {
  return JSON.parse(
    await runExpoTool('expo-modules-autolinking', [command, '--platform=android', '--json']),
  );
}

/** Returns the Gradle projects that autolinking adds: Expo modules and React Native libraries. */
export async function findLinkedProjects(): Promise<LinkedProject[]> {
  const expoConfig: { modules: { projects: LinkedProject[] }[] } = await runAutolinking('resolve');
  const reactNativeConfig: {
    dependencies: Record<string, { platforms: { android: LinkedProject } }>;
  } = await runAutolinking('react-native-config');

  return [
    ...expoConfig.modules.flatMap(({ projects }) => projects),
    ...Object.values(reactNativeConfig.dependencies).map(({ platforms }) => platforms.android),
  ];
}
