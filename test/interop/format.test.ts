import { ModuleFormatError } from '../../src/core/mod-format/ModuleFormatError';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { readCorpusFile, readManifest } from './corpus';

const modules = [...readManifest('songs/'), ...readManifest('conformance/')].filter(({ file }) =>
  file.endsWith('.mod'),
);

function isCompleteWithWritableTag({ tag, notes }) {
  return ['M.K.', 'M!K!', '6CHN', '8CHN'].includes(tag) && !notes.includes('truncated');
}

function getContent({ name, orders, patterns, samples }) {
  const sampleBytes = samples.map(({ data, source }) =>
    Buffer.concat([source.header, Buffer.from(data)]).toString('base64'),
  );
  return JSON.stringify({ name, orders, patterns, sampleBytes });
}

test.each(modules.filter(isCompleteWithWritableTag))('$file saves byte-identically', ({ file }) => {
  const bytes = readCorpusFile(file);
  expect(Buffer.compare(serializeModule(parseModule(bytes)), bytes)).toBe(0);
});

test.each(modules.filter((row) => !isCompleteWithWritableTag(row)))(
  '$file saves with the same content',
  ({ file }) => {
    const module = parseModule(readCorpusFile(file));
    expect(getContent(parseModule(serializeModule(module)))).toBe(getContent(module));
  },
);

test.each(readManifest('unsupported/'))('$file is refused', ({ file }) => {
  expect(() => parseModule(readCorpusFile(file))).toThrow(ModuleFormatError);
});
