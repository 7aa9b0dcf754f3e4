import {existsSync} from 'node:fs';
import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {
  assertNoProblems,
  findFiles,
  IOS_DIRECTORY,
  readText,
} from './project.mjs';

const PROJECT_PATH = 'ios/OnceOver.xcodeproj/project.pbxproj';
const PODS_DIRECTORY = path.join('ios', 'Pods');

/** Checks that the project builds every source, font and resource, and lists no missing file. */
export function checkXcodeProject() {
  const {objects, rootObject} = parse(readText(PROJECT_PATH));
  const pathsById = new Map(
    listFileReferences(objects, objects[rootObject].mainGroup, 'ios'),
  );
  const sourcePaths = findFiles(IOS_DIRECTORY, /\.(swift|mm?)$/);
  const fontPaths = findFiles('src/assets/fonts', /\.ttf$/);
  const resourcePaths = findFiles(IOS_DIRECTORY, /\.(xcassets|xcprivacy)$/);
  const infoPlist = readText(path.join(IOS_DIRECTORY, 'Info.plist'));

  function findMissingFromPhase(phaseType, expectedPaths) {
    const phase = Object.values(objects).find(({isa}) => isa === phaseType);
    const phasePaths = phase.files.map(id =>
      pathsById.get(objects[id]?.fileRef),
    );
    return expectedPaths
      .filter(filePath => !phasePaths.includes(filePath))
      .map(filePath => `${filePath} is missing from ${phaseType}`);
  }

  assertNoProblems([
    ...findMissingFromPhase('PBXSourcesBuildPhase', sourcePaths),
    ...findMissingFromPhase('PBXResourcesBuildPhase', [
      ...fontPaths,
      ...resourcePaths,
    ]),
    ...fontPaths
      .filter(
        fontPath =>
          !infoPlist.includes(`<string>${path.basename(fontPath)}</string>`),
      )
      .map(fontPath => `${fontPath} is missing from UIAppFonts in Info.plist`),
    ...[...pathsById.values()]
      .filter(
        filePath =>
          !filePath.startsWith(PODS_DIRECTORY) && !existsSync(filePath),
      )
      .map(filePath => `${filePath} is referenced but does not exist`),
  ]);
  return `${sourcePaths.length} sources and ${fontPaths.length} fonts are in the target`;
}

/** Returns `[id, path]` for each file below the object `id`. Build products are omitted. */
function listFileReferences(objects, id, parentDirectory) {
  const object = objects[id];
  if (!object) {
    throw new Error(`${PROJECT_PATH} references the undefined object ${id}`);
  }
  if (object.sourceTree !== '<group>') {
    return [];
  }
  const objectPath = path.join(parentDirectory, object.path ?? '');
  return object.children
    ? object.children.flatMap(childId =>
        listFileReferences(objects, childId, objectPath),
      )
    : [[id, objectPath]];
}
