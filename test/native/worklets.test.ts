// The preview and Jest run worklets on the JavaScript thread, where any function can be called.

import fs from 'node:fs';
import path from 'node:path';

import { transformSync } from '@babel/core';

import { PROJECT_DIRECTORY } from './localModules';

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src');
const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-(reanimated|gesture-handler|worklets)/;
const LIBRARY_WORKLET_NAMES = ['cancelAnimation', 'scheduleOnRN', 'withTiming'];

/** Compiles `source` as a device build does. `code` is what the UI runtime evaluates. */
function listWorklets(source, filename = 'example.ts') {
  const output = transformSync(source, {
    filename,
    presets: ['babel-preset-expo'],
    envName: 'production',
    caller: { name: 'metro', platform: 'ios', supportsStaticESM: true },
  }).code;
  return Array.from(output.matchAll(/\bcode: ?"(function (?:[^"\\]|\\.)*)"/g), ([, code]) => ({
    code,
    capturedNames: code.match(/const\{([^}]*)\}=this\.__closure/)?.[1].split(',') ?? [],
  }));
}

function listCalledNames(worklets) {
  return worklets.flatMap(({ code, capturedNames }) =>
    capturedNames.filter((name) => new RegExp(`(?<![.\\w])${name}\\(`).test(code)),
  );
}

function listCapturedLetNames({ source, worklets }) {
  return worklets
    .flatMap(({ capturedNames }) => capturedNames)
    .filter((name) => new RegExp(`\\blet ${name}\\b`).test(source));
}

const files = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
  .map((name) => ({ name, source: fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8') }))
  .filter(({ source }) => WORKLET_SOURCE_PATTERN.test(source))
  .map((file) => ({ ...file, worklets: listWorklets(file.source, file.name) }))
  .filter(({ worklets }) => worklets.length > 0);

/** The plugin names a worklet `<function name>_<file name><index>`. */
const ownWorkletNames = files.flatMap(({ worklets }) =>
  worklets.flatMap(({ code }) => code.match(/^function (\w+)_/)?.[1] ?? []),
);

/** Gestures that run on the JavaScript thread have files of their own. */
const uiThreadFiles = files.filter(({ source }) => !source.includes('.runOnJS(true)'));

test.each(uiThreadFiles)('the worklets of $name call only worklets', ({ worklets }) => {
  const workletNames = [...ownWorkletNames, ...LIBRARY_WORKLET_NAMES];
  expect(listCalledNames(worklets).filter((name) => !workletNames.includes(name))).toEqual([]);
});

test.each(files)('the worklets of $name capture no variable that can change', (file) => {
  expect(listCapturedLetNames(file)).toEqual([]);
});

describe('the check', () => {
  const source = `let count = 0; const log = () => {}; function logCount() { 'worklet'; log(count); }`;

  test('finds a called function', () => {
    expect(listCalledNames(listWorklets(source))).toEqual(['log']);
  });

  test('finds a captured `let` variable', () => {
    expect(listCapturedLetNames({ source, worklets: listWorklets(source) })).toEqual(['count']);
  });
});
