import {mkdir, stat} from 'node:fs/promises';
import path from 'node:path';
import {
  assertNoProblems,
  OUTPUT_DIRECTORY,
  readJson,
  runCommand,
  runReactNativeCli,
} from './project.mjs';
import {findNonReleaseSources} from './releaseSources.mjs';

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 4;

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Builds the release bundle with the flags that the Gradle and Xcode builds use. */
export async function buildBytecode(platform) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  await mkdir(outputDirectory, {recursive: true});

  await runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const {sources} = readJson(sourceMapPath);
  assertNoProblems(
    findNonReleaseSources(sources).map(
      modulePath => `${modulePath} is not a release source`,
    ),
  );

  await runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-w',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  const sizeMb = (await stat(bytecodePath)).size / BYTES_PER_MB;
  const summary = `${sizeMb.toFixed(2)} MB from ${sources.length} modules (limit ${MAX_BYTECODE_MB} MB)`;
  if (sizeMb > MAX_BYTECODE_MB) {
    throw new Error(summary);
  }
  return summary;
}
