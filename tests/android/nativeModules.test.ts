import { existsSync } from 'node:fs';
import path from 'node:path';

import { findLinkedProjects, type LinkedProject } from './findLinkedProjects';
import {
  findKotlinSubclasses,
  LOCAL_MODULE_NAMES,
  MODULES_DIRECTORY,
  readKotlinContract,
  readKotlinSources,
  readTypeScriptContract,
} from './readLocalModules';
import { dependencies } from '../../package.json';
import { PROJECT_ROOT } from '../../scripts/runExpoTool';

describe('autolinking', () => {
  let projects: LinkedProject[];

  beforeAll(async () => {
    projects = await findLinkedProjects();
  });

  it('registers the Kotlin class of every local module', () => {
    const classNames = projects
      .filter(({ sourceDir }) => sourceDir.startsWith(MODULES_DIRECTORY))
      .flatMap(({ modules = [] }) => modules.map(({ classifier }) => classifier));

    expect(classNames).toHaveLength(LOCAL_MODULE_NAMES.length);
    expect(classNames.sort()).toEqual(findKotlinSubclasses('Module'));
  });

  it('links every dependency that has a Gradle project', () => {
    const expectedDirectories = Object.keys(dependencies)
      .flatMap((name) => [`${name}/android`, `${name}/native/android`])
      .map((directory) => path.join(PROJECT_ROOT, 'node_modules', directory))
      .filter((directory) => existsSync(path.join(directory, 'src/main')));

    expect(projects.map(({ sourceDir }) => sourceDir)).toEqual(
      expect.arrayContaining(expectedDirectories),
    );
  });
});

describe('the local modules', () => {
  it.each(LOCAL_MODULE_NAMES)('%s declares one contract in Kotlin and TypeScript', (name) => {
    expect(readKotlinContract(name)).toEqual(readTypeScriptContract(name));
  });

  // Without the arrow, the lambda fits two overloads of Coroutine and does not compile.
  it('write the parameter arrow in every Coroutine lambda', () => {
    const lines = LOCAL_MODULE_NAMES.flatMap(readKotlinSources).join('\n').split('\n');

    expect(lines.filter((line) => / Coroutine \{/.test(line) && !line.includes('->'))).toEqual([]);
  });
});
