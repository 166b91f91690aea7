import { MODULE_NAMES, PROJECT_DIRECTORY } from './localModules';
import { runCommand } from './runCommand';

test.each(['apple', 'android'])('autolinking finds every local module for %s', (platform) => {
  const output = runCommand(
    'expo-modules-autolinking',
    ['resolve', '--platform', platform, '--json'],
    {
      cwd: PROJECT_DIRECTORY,
    },
  );
  const linkedNames = JSON.parse(output).modules.map(({ packageName }) => packageName);
  expect(linkedNames).toEqual(expect.arrayContaining(MODULE_NAMES));
});
