import path from 'node:path';
import {
  assertNoProblems,
  findFiles,
  IOS_DIRECTORY,
  KOTLIN_DIRECTORY,
  OUTPUT_DIRECTORY,
  readJson,
  readText,
  runReactNativeCli,
} from './project.mjs';
import {
  listJavaSignatures,
  listKotlinSignatures,
  listObjectiveCSignatures,
} from './signatures.mjs';

const CODEGEN_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'codegen');

/** Runs Codegen, then checks that each spec is implemented and registered on both platforms. */
export async function checkTurboModules() {
  const {codegenConfig} = readJson('package.json');
  await runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  const moduleNames = findFiles(codegenConfig.jsSrcsDir, /Native\w+\.ts$/).map(
    specPath => path.basename(specPath, '.ts'),
  );
  assertNoProblems(
    moduleNames.flatMap(name => [
      ...findAndroidProblems(name),
      ...findIosProblems(name, codegenConfig),
    ]),
  );
  return `${moduleNames.join(' and ')} match their generated specs`;
}

function findAndroidProblems(moduleName) {
  const specName = `${moduleName}Spec`;
  const kotlinSources = findFiles(KOTLIN_DIRECTORY, /\.kt$/).map(readText);
  const implementation = kotlinSources.find(source =>
    new RegExp(`:\\s*${specName}\\(`).test(source),
  );
  if (!implementation) {
    return [`Android: no Kotlin class extends ${specName}`];
  }
  if (!kotlinSources.some(source => source.includes(`${specName}.NAME to `))) {
    return [`Android: ${moduleName} is not registered in OnceOverPackage`];
  }
  return findMissingMethods(
    `Android: ${moduleName}`,
    listJavaSignatures(readGeneratedFile(`${specName}.java`)),
    listKotlinSignatures(implementation),
  );
}

function findIosProblems(moduleName, codegenConfig) {
  const className = codegenConfig.ios.modulesProvider[moduleName];
  const implementation = findFiles(IOS_DIRECTORY, /\.mm$/)
    .map(readText)
    .find(source => new RegExp(`@implementation ${className}\\b`).test(source));
  if (!implementation) {
    return [
      `iOS: modulesProvider names no implemented class for ${moduleName}`,
    ];
  }
  const header = readGeneratedFile(
    `${codegenConfig.name}/${codegenConfig.name}.h`,
  );
  const [protocol] = header.match(
    new RegExp(`@protocol ${moduleName}Spec\\b.*?@end`, 's'),
  );
  return findMissingMethods(
    `iOS: ${moduleName}`,
    listObjectiveCSignatures(protocol),
    listObjectiveCSignatures(implementation),
  );
}

function findMissingMethods(label, expectedSignatures, actualSignatures) {
  if (expectedSignatures.length === 0) {
    return [`${label} has no method in its generated spec`];
  }
  return expectedSignatures
    .filter(signature => !actualSignatures.includes(signature))
    .map(signature => `${label} does not implement ${signature}`);
}

function readGeneratedFile(pathSuffix) {
  const filePath = findFiles(CODEGEN_DIRECTORY, /\.(java|h)$/).find(candidate =>
    candidate.endsWith(path.join(path.sep, pathSuffix)),
  );
  if (!filePath) {
    throw new Error(`Codegen did not generate ${pathSuffix}`);
  }
  return readText(filePath);
}
