import { parseAddress } from './parseAddress';

test.each([
  ['192.168.1.64', '192.168.1.64', null],
  [' 192. 168.1.64\n', '192.168.1.64', null],
  ['192.168.001.064', '192.168.1.64', null],
  ['C64U.Local.', 'c64u.local', null],
  ['FTP://c64u.local/', 'c64u.local', null],
  ['c64u.local:2121', 'c64u.local', 2121],
  ['ftp://192.168.1.64:2121/USB0/', '192.168.1.64', 2121],
  ['http://ultimate-64:80/index.html', 'ultimate-64', null],
])('%j names host %s and FTP port %s', (text, host, ftpPort) => {
  expect(parseAddress(text)).toEqual({ host, ftpPort });
});

test.each(['', 'ftp://', '192.168.1', '192.168.1.256', 'a..b', 'c64:0', 'c64:65536', 'me@c64'])(
  '%j is not an address',
  (text) => {
    expect(parseAddress(text)).toBeNull();
  },
);
