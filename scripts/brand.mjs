// Regenerates the app icons, launch screens and native colours from the logo and design tokens.
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {chromium} from '@playwright/test';
import typescript from 'typescript';
import {createAndroidFiles} from './brand/androidFiles.mjs';
import {createIosFiles} from './brand/iosFiles.mjs';

const logo = JSON.parse(await readFile('src/assets/brand/logo.json', 'utf8'));
const tokens = await importTypeScript('src/config/designTokens.ts');
const {findChromium} = await importTypeScript('dev/server/findChromium.mts');

const browser = await chromium.launch({executablePath: findChromium()});
try {
  await writeFiles(
    'android/app/src/main/res',
    createAndroidFiles(logo, tokens),
  );
  await writeFiles(
    'ios/OnceOver/Images.xcassets',
    await createIosFiles(logo, tokens, renderPng),
  );
} finally {
  await browser.close();
}

/** Node 20 cannot load TypeScript. `filePath` may import only Node's own modules. */
async function importTypeScript(filePath) {
  const code = typescript.transpile(await readFile(filePath, 'utf8'), {
    target: typescript.ScriptTarget.ESNext,
  });
  return import(`data:text/javascript,${encodeURIComponent(code)}`);
}

async function renderPng(svg, sizePx) {
  const page = await browser.newPage({
    viewport: {width: sizePx, height: sizePx},
  });
  await page.goto(`data:image/svg+xml,${encodeURIComponent(svg)}`);
  return page.screenshot({omitBackground: true});
}

async function writeFiles(outputDirectory, contentsByPath) {
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(outputDirectory, relativePath);
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, content);
    console.log(filePath);
  }
}
