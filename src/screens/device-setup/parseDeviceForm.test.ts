import { parseDeviceForm } from './parseDeviceForm';

const VALID_VALUES = { host: 'c64u.local', ftpPort: '21', password: '' };

test('a port after the host overrides the port field', () => {
  const { device } = parseDeviceForm({ ...VALID_VALUES, host: 'ftp://C64U.local:2121/' });
  expect(device).toEqual({ host: 'c64u.local', ftpPort: 2121 });
});

test('an empty port field means port 21', () => {
  expect(parseDeviceForm({ ...VALID_VALUES, ftpPort: '' }).device.ftpPort).toBe(21);
});

test.each([
  ['host', '192.168.1'],
  ['ftpPort', '70000'],
  ['password', 'line\nbreak'],
])('%s %j has an error and gives no device', (fieldName, text) => {
  expect(parseDeviceForm({ ...VALID_VALUES, [fieldName]: text })).toEqual({
    device: null,
    errors: { [fieldName]: expect.any(String) },
  });
});
