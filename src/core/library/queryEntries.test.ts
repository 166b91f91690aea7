import { buildModule, buildSample } from '../../../test/support/buildModule';
import { serializeModule } from '../mod-format/serializeModule';
import { filterEntries, sortEntries } from './queryEntries';
import { summarizeModuleFile } from './summarizeModuleFile';

function buildEntry(moduleOptions, properties) {
  const summary = summarizeModuleFile(serializeModule(buildModule(moduleOptions)));
  const { name: displayName, searchText } = summary;
  return { displayName, searchText, cloudStatus: null, summary, ...properties };
}

const ENTRIES = [
  buildEntry({ name: 'take 10', orders: [0, 0] }, { modifiedAtMs: 2 }),
  buildEntry({ name: 'Take 9', channelCount: 8 }, { modifiedAtMs: 3, cloudStatus: 'synced' }),
  buildEntry(
    { name: "Été's end", samples: [buildSample({ name: 'Pan flute' })] },
    { modifiedAtMs: 1 },
  ),
];

const getNames = (entries) => entries.map((entry) => entry.displayName);

test.each([
  ['a name in any case', 'TAKE', ['take 10', 'Take 9']],
  ['a name without its accents', 'ete', ["Été's end"]],
  ['a typographic apostrophe', 'été’s', ["Été's end"]],
  ['a sample name', 'flute', ["Été's end"]],
  ['words in any order', ' 9  take ', ['Take 9']],
  ['regular expression syntax as text', '.*', []],
])('search matches %s', (_, query, expectedNames) => {
  expect(getNames(filterEntries(ENTRIES, query))).toEqual(expectedNames);
});

test.each([
  ['device', ['take 10', "Été's end"]],
  ['cloud', ['Take 9']],
])('the %s filter keeps that location', (location, expectedNames) => {
  expect(getNames(filterEntries(ENTRIES, '', location))).toEqual(expectedNames);
});

test.each([
  ['modified', ['Take 9', 'take 10', "Été's end"]],
  ['name', ["Été's end", 'Take 9', 'take 10']],
  ['duration', ['take 10', 'Take 9', "Été's end"]],
  ['channels', ['Take 9', 'take 10', "Été's end"]],
])('entries sort by %s', (order, expectedNames) => {
  expect(getNames(sortEntries(ENTRIES, order))).toEqual(expectedNames);
});
