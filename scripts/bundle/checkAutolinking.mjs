import {readdirSync} from 'node:fs';
import {assertNoProblems, readJson, runReactNativeCli} from './project.mjs';

/** Checks that each dependency with native code is linked on both platforms. */
export async function checkAutolinking() {
  const config = JSON.parse(await runReactNativeCli(['config']));
  const libraryNames = Object.keys(
    readJson('package.json').dependencies,
  ).filter(isNativeLibrary);
  assertNoProblems(
    libraryNames.flatMap(name =>
      ['ios', 'android']
        .filter(platform => !config.dependencies[name]?.platforms[platform])
        .map(platform => `${name} is not linked on ${platform}`),
    ),
  );
  return `${libraryNames.length} libraries on both platforms`;
}

function isNativeLibrary(name) {
  return (
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(
      entry => entry === 'android' || entry.endsWith('.podspec'),
    )
  );
}
