// Paths are relative to the project root, which is the working directory of npm scripts.
import {execFile} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';

export const OUTPUT_DIRECTORY = 'build/release';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java';
export const IOS_DIRECTORY = 'ios/OnceOver';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export const resolveModule = createRequire(import.meta.url).resolve;

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

/** Returns the paths below `directory` that match `pattern`, including `directory`. */
export function findFiles(directory, pattern) {
  return readdirSync(directory, {recursive: true})
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath));
}

/** Resolves with the standard output. A rejection's message includes the standard error. */
export async function runCommand(command, args) {
  const {stdout} = await promisify(execFile)(command, args, {
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function runReactNativeCli(args) {
  const cliPath = path.join('node_modules', 'react-native', 'cli.js');
  return runCommand(process.execPath, [cliPath, ...args]);
}

/** Throws an error that lists `problems`, unless there are none. */
export function assertNoProblems(problems) {
  if (problems.length > 0) {
    throw new Error(['', ...problems].join('\n      '));
  }
}
