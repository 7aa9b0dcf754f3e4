import {readFileSync} from 'node:fs';

const manifest = readFileSync(
  'android/app/src/main/AndroidManifest.xml',
  'utf8',
);

it.each(['locale', 'layoutDirection', 'fontScale', 'uiMode', 'mcc', 'mnc'])(
  'keeps the activity, and so a Quick Check, when %s changes',
  configChange => {
    const [, configChanges] = manifest.match(/android:configChanges="(.+?)"/);
    expect(configChanges.split('|')).toContain(configChange);
  },
);

it('keeps the portrait lock on large displays', () => {
  expect(manifest).toMatch(
    /"android\.window\.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY"\s+android:value="true"/,
  );
});
