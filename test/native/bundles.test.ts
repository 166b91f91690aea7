import fs from 'node:fs';
import path from 'node:path';

import { MODULE_NAMES, PROJECT_DIRECTORY } from './localModules';
import { runCommand } from './runCommand';
import { createTemporaryDirectory } from './temporaryDirectory';

const HERMES_MAGIC = 'c61fbc03c103191f';

const outputDirectory = createTemporaryDirectory();

function readOutputFile(fileName) {
  return fs.readFileSync(path.join(outputDirectory, fileName));
}

beforeAll(() => {
  const platformOptions = ['--platform', 'ios', '--platform', 'android'];
  runCommand(
    'expo',
    ['export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: PROJECT_DIRECTORY,
    },
  );
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function getBundleName() {
    return JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
  }

  function listSourcePaths() {
    return JSON.parse(readOutputFile(`${getBundleName()}.map`)).sources;
  }

  test('is Hermes bytecode', () => {
    expect(readOutputFile(getBundleName()).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('contains every native module', () => {
    const expectedPaths = MODULE_NAMES.map((name) => `/modules/${name}/index.ts`);
    expect(listSourcePaths()).toEqual(expect.arrayContaining(expectedPaths));
  });

  test('contains no fake and no test code', () => {
    const toolingPattern = /^\/(dev|test|bench)\/|\.test\.tsx?$/;
    expect(listSourcePaths().filter((sourcePath) => toolingPattern.test(sourcePath))).toEqual([]);
  });
});
