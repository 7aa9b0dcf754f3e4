import {defineConfig} from '@playwright/test';
import type {PlaywrightTestConfig} from '@playwright/test';
import path from 'node:path';
import {findChromium} from '../../dev/server/findChromium.mts';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

/** Runs the specs in `testDirectory` against a production build of the preview. */
export function createConfig(testDirectory: string): PlaywrightTestConfig {
  return defineConfig({
    testDir: testDirectory,
    testMatch: '*.spec.ts',
    outputDir: path.join(PROJECT_DIRECTORY, 'build/playwright'),
    fullyParallel: true,
    timeout: 180_000,
    expect: {timeout: 20_000},
    reporter: 'list',
    use: {
      baseURL: `http://localhost:${PORT}`,
      viewport: {width: 390, height: 844},
      hasTouch: true,
      actionTimeout: 30_000,
      launchOptions: {
        // Phones do not hint glyphs, and hinting changes where lines break.
        args: ['--font-render-hinting=none'],
        executablePath: findChromium(),
      },
    },
    webServer: {
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
      cwd: PROJECT_DIRECTORY,
      port: PORT,
      timeout: 300_000,
    },
  });
}
