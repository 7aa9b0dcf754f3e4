// Verifies everything about a release that can be verified without the platform SDKs.
import {rm} from 'node:fs/promises';
import {buildBytecode} from './bundle/buildBytecode.mjs';
import {checkAutolinking} from './bundle/checkAutolinking.mjs';
import {checkNativeSyntax} from './bundle/checkNativeSyntax.mjs';
import {checkTurboModules} from './bundle/checkTurboModules.mjs';
import {checkXcodeProject} from './bundle/checkXcodeProject.mjs';
import {OUTPUT_DIRECTORY} from './bundle/project.mjs';

/** Each step resolves with a one-line summary, or rejects with the cause. Fastest first. */
const STEPS = {
  'Native syntax': checkNativeSyntax,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
  TurboModules: checkTurboModules,
  'iOS bytecode': () => buildBytecode('ios'),
  'Android bytecode': () => buildBytecode('android'),
};

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});

for (const [name, runStep] of Object.entries(STEPS)) {
  try {
    console.log(`ok    ${name}: ${await runStep()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${error.message}`);
    process.exitCode = 1;
  }
}
