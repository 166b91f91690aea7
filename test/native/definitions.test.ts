import typescript from 'typescript';

import { listSourceFiles, MODULE_NAMES, readModuleFile } from './localModules';

function formatFunction(name, isAsync) {
  return isAsync ? `async ${name}` : name;
}

/** Leaves out the members whose `@platform` tag names the other platform. */
function filterMembers(members, platform) {
  return members.filter((member) =>
    typescript
      .getJSDocTags(member)
      .every(({ tagName, comment }) => tagName.text !== 'platform' || comment === platform),
  );
}

/** Reads the `declare class`, its events type and the `requireNativeModule` call of index.ts. */
function readTypeScriptDefinition(moduleName, platform) {
  const source = readModuleFile(moduleName, 'index.ts');
  const file = typescript.createSourceFile(
    'index.ts',
    source,
    typescript.ScriptTarget.Latest,
    true,
  );
  const moduleClass = file.statements.find(typescript.isClassDeclaration);
  const eventsTypeName = moduleClass.heritageClauses[0].types[0].typeArguments?.[0].getText();
  const eventsType = file.statements.find(({ name }) => name && name.text === eventsTypeName);
  return {
    name: source.match(/requireNativeModule<\w+>\(\s*'(\w+)'/)[1],
    events: filterMembers(eventsType?.type.members ?? [], platform)
      .map(({ name }) => name.text)
      .sort(),
    functions: filterMembers(moduleClass.members, platform)
      .map(({ name, type }) => formatFunction(name.text, type.getText().startsWith('Promise<')))
      .sort(),
  };
}

function readModuleClassSource(moduleName, extension) {
  return listSourceFiles(moduleName, extension)
    .map((filePath) => readModuleFile(moduleName, filePath))
    .find((source) => source.includes('ModuleDefinition {'));
}

/** Swift and Kotlin share the syntax of Expo's module definition. */
function readNativeDefinition(moduleName, extension) {
  const source = readModuleClassSource(moduleName, extension);
  const eventList = source.match(/\bEvents\(([^)]*)\)/)?.[1] ?? '';
  const functionMatches = source.matchAll(/\b(Async)?Function(?:<[^(]+>)?\("(\w+)"/g);
  return {
    name: source.match(/\bName\("(\w+)"\)/)[1],
    events: Array.from(eventList.matchAll(/"(\w+)"/g), ([, name]) => name).sort(),
    functions: Array.from(functionMatches, ([, isAsync, name]) =>
      formatFunction(name, isAsync),
    ).sort(),
  };
}

function listSentEvents(moduleName, extension) {
  return listSourceFiles(moduleName, extension).flatMap((filePath) =>
    Array.from(
      readModuleFile(moduleName, filePath).matchAll(/\bsendEvent\(\s*"(\w+)"/g),
      ([, name]) => name,
    ),
  );
}

function readModuleConfig(moduleName) {
  return JSON.parse(readModuleFile(moduleName, 'expo-module.config.json'));
}

describe.each(MODULE_NAMES)('%s', (moduleName) => {
  describe.each([
    ['ios', '.swift'],
    ['android', '.kt'],
  ])('%s', (platform, extension) => {
    test('defines the name, events and functions that TypeScript declares', () => {
      expect(readNativeDefinition(moduleName, extension)).toEqual(
        readTypeScriptDefinition(moduleName, platform),
      );
    });

    test('sends only declared events', () => {
      expect(readTypeScriptDefinition(moduleName, platform).events).toEqual(
        expect.arrayContaining(listSentEvents(moduleName, extension)),
      );
    });
  });

  test('the module config names the Swift class', () => {
    const [, className] = readModuleClassSource(moduleName, '.swift').match(
      /class (\w+): Module\b/,
    );
    expect(readModuleConfig(moduleName).apple.modules).toEqual([className]);
  });

  test('the module config names the Kotlin class', () => {
    const source = readModuleClassSource(moduleName, '.kt');
    const [, packageName] = source.match(/^package ([\w.]+)/m);
    const [, className] = source.match(/class (\w+) : Module\(\)/);
    expect(readModuleConfig(moduleName).android.modules).toEqual([`${packageName}.${className}`]);
  });
});

test('event names are unique, because iOS sends an event to every module that declares it', () => {
  const eventNames = MODULE_NAMES.flatMap((name) => readTypeScriptDefinition(name, 'ios').events);
  expect(eventNames).toEqual([...new Set(eventNames)]);
});
