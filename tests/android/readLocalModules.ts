import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import { PROJECT_ROOT } from '../../scripts/runExpoTool';

/** What one language declares about a native module. A signature reads `async name(a: number)`. */
interface ModuleContract {
  moduleName: string | undefined;
  signatures: string[];
  eventNames: string[];
}

export const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');

export const LOCAL_MODULE_NAMES = readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const KOTLIN_FUNCTION_PATTERN =
  /\b(Async)?Function(?:<.+>)?\("(\w+)"\)(?: Coroutine)? \{(?: (\w+: .*?) ->)?/g;

export function readKotlinSources(directoryName: string) {
  const sourceDirectory = path.join(MODULES_DIRECTORY, directoryName, 'android/src/main');
  return readdirSync(sourceDirectory, { encoding: 'utf8', recursive: true })
    .filter((file) => file.endsWith('.kt'))
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'));
}

/** Returns the qualified name of each public class in the local modules that extends `baseClass`. */
export function findKotlinSubclasses(baseClass: string) {
  const classPattern = new RegExp(`^package (\\S+)$.*^class (\\w+) : ${baseClass}\\(`, 'ms');
  return LOCAL_MODULE_NAMES.flatMap(readKotlinSources)
    .flatMap((source) => classPattern.exec(source)?.slice(1).join('.') ?? [])
    .sort();
}

function convertKotlinTypes(parameters: string) {
  return parameters
    .replace(/\b(Int|Long|Double)\b/g, 'number')
    .replace(/\b(String|Boolean)\b/g, (type) => type.toLowerCase())
    .replace(/List<(\w+)>/g, '$1[]')
    .replaceAll('?', ' | null');
}

function formatSignature(isAsync: boolean, name: string, parameters: string) {
  return `${isAsync ? 'async ' : ''}${name}(${parameters})`;
}

export function readKotlinContract(directoryName: string): ModuleContract {
  const source = readKotlinSources(directoryName).join('\n');
  return {
    moduleName: /\bName\("(\w+)"\)/.exec(source)?.[1],
    signatures: [...source.matchAll(KOTLIN_FUNCTION_PATTERN)]
      .map(([, asyncPrefix, name, parameters = '']) =>
        formatSignature(asyncPrefix !== undefined, name!, convertKotlinTypes(parameters)),
      )
      .sort(),
    eventNames: /\bEvents\((.*)\)/.exec(source)?.[1]?.match(/\w+/g) ?? [],
  };
}

export function readTypeScriptContract(directoryName: string): ModuleContract {
  const source = readFileSync(path.join(MODULES_DIRECTORY, directoryName, 'index.ts'), 'utf8');
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const methods = statements.find(ts.isClassDeclaration)!.members.filter(ts.isMethodDeclaration);
  const events = statements
    .filter(ts.isTypeAliasDeclaration)
    .filter(({ name }) => name.text.endsWith('Events'))
    .flatMap(({ type }) => (type as ts.TypeLiteralNode).members);

  return {
    moduleName: /requireNativeModule<\w+>\('(\w+)'\)/.exec(source)?.[1],
    signatures: methods
      .map(({ name, parameters, type }) =>
        formatSignature(
          type!.getText().startsWith('Promise<'),
          name.getText(),
          parameters.map((parameter) => parameter.getText()).join(', '),
        ),
      )
      .sort(),
    eventNames: events.map(({ name }) => name!.getText()),
  };
}
