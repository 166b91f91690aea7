import fs from 'node:fs';
import path from 'node:path';

import { listSourceFiles, MODULE_NAMES } from './localModules';
import { runCommand } from './runCommand';
import { createTemporaryDirectory } from './temporaryDirectory';

const NO_MATCH_STATUS = 1;

const temporaryDirectory = createTemporaryDirectory();

function findSwiftNodes(source, query) {
  const output = runCommand(
    'ast-grep',
    ['run', '--lang', 'swift', '--stdin', '--json=compact', ...query],
    { input: source, allowedStatuses: [0, NO_MATCH_STATUS] },
  );
  return JSON.parse(output);
}

/** Unparsable text becomes an ERROR node, and a missing token becomes a node without text. */
function findSwiftErrorLineNumbers(source) {
  const errorNodes = findSwiftNodes(source, ['--kind', 'ERROR']);
  const emptyNodes = findSwiftNodes(source, ['--pattern', '$$NODE']).filter(({ text }) => !text);
  return [...errorNodes, ...emptyNodes].map(({ range }) => range.start.line + 1);
}

function runKtlint(filePaths) {
  const configPath = path.join(__dirname, 'ktlint.editorconfig');
  return runCommand('ktlint', [`--editorconfig=${configPath}`, ...filePaths]);
}

describe.each(MODULE_NAMES)('%s', (moduleName) => {
  test('every Swift file parses', () => {
    const errorLocations = listSourceFiles(moduleName, '.swift').flatMap((filePath) =>
      findSwiftErrorLineNumbers(fs.readFileSync(filePath, 'utf8')).map(
        (lineNumber) => `${filePath}:${lineNumber}`,
      ),
    );
    expect(errorLocations).toEqual([]);
  });

  test('every Kotlin file parses', () => {
    expect(() => runKtlint(listSourceFiles(moduleName, '.kt'))).not.toThrow();
  });
});

test.each(['let = 1', 'func run() { print(1 }'])('the Swift check rejects "%s"', (source) => {
  expect(findSwiftErrorLineNumbers(source)).toContain(1);
});

test('the Kotlin check rejects a missing parenthesis', () => {
  const filePath = path.join(temporaryDirectory, 'Invalid.kt');
  fs.writeFileSync(filePath, 'fun run() { print(1 }');
  expect(() => runKtlint([filePath])).toThrow("expecting ')'");
});
