import path from 'node:path';
import {findNonReleaseSources} from '../../scripts/bundle/releaseSources.mjs';

it.each([
  'index.js',
  'App.tsx',
  'src/assets/licences.json',
  'node_modules/react/index.js',
])('accepts %s', modulePath => {
  expect(findNonReleaseSources([path.resolve(modulePath)])).toEqual([]);
});

it('accepts a module that Metro generates', () => {
  expect(findNonReleaseSources(['__prelude__'])).toEqual([]);
});

it.each([
  'dev/fakes/fakeCamera.tsx',
  'test/fixtures/database-v1.records.json',
  'src/native/__tests__/payloads.ts',
  'src/domain/imei/parseImei.test.ts',
])('reports %s', modulePath => {
  expect(findNonReleaseSources([path.resolve(modulePath)])).toEqual([
    modulePath,
  ]);
});
