import {execFileSync} from 'node:child_process';

function readExportedVariable(name, configuration) {
  return execFileSync(
    'sh',
    ['-c', `. ios/.xcode.env; printenv ${name} || true`],
    {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        CONFIGURATION: configuration,
        PROJECT_DIR: '/project/ios',
      },
    },
  ).trim();
}

it('moves the debug information of a release into a source map', () => {
  expect(readExportedVariable('SOURCEMAP_FILE', 'Release')).toBe(
    '/project/ios/build/main.jsbundle.map',
  );
});

it.each([
  ['Release', '--minify true'],
  ['Debug', ''],
])('gives a %s build the Metro arguments "%s"', (configuration, expected) => {
  expect(readExportedVariable('EXTRA_PACKAGER_ARGS', configuration)).toBe(
    expected,
  );
});
