import { parseListing, parsePassivePort, parseReply } from './ftpParsing';

test('a second reply in the same segment remains as input', () => {
  expect(parseReply('150 Opening.\r\n226 Closing.\r\n')).toEqual({
    reply: { code: 150, text: 'Opening.' },
    remainingInput: '226 Closing.\r\n',
  });
});

test('a multi-line reply ends only at its own code', () => {
  expect(parseReply('211-Features:\r\n226 files\r\n')).toBeNull();
});

test("another protocol's greeting is rejected", () => {
  expect(() => parseReply('SSH-2.0-OpenSSH\r\n')).toThrow('three-digit code');
});

test('a passive port outside 1..65535 is rejected', () => {
  expect(() => parsePassivePort('Entering Passive Mode (127,0,0,1,999,0).')).toThrow('port');
});

test('a name keeps its spaces and text that looks like a fact', () => {
  expect(parseListing('type=file;size=9;  a; type=dir; b.PRG\r\n', '/SD')).toEqual([
    { path: '/SD/ a; type=dir; b.PRG', size: 9, type: 'prg' },
  ]);
});

test.each(['type=cdir; /SD', 'type=dir; ..', 'type=file; ../a.prg', 'no facts'])(
  'the line %j is not a child of the directory',
  (line) => {
    expect(parseListing(`${line}\r\n`, '/SD')).toEqual([]);
  },
);
