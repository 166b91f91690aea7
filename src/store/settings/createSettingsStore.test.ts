import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { yieldToEventLoop } from '../../services/jobs/runSlicedJob';
import { createToastStore } from '../toast/createToastStore';
import { createSettingsStore } from './createSettingsStore';

let keyValueStorage;
let toast;

beforeEach(() => {
  keyValueStorage = new FakeKeyValueStorage();
  toast = createToastStore();
});

async function loadSettings() {
  const store = createSettingsStore({ services: { keyValueStorage }, toast });
  await yieldToEventLoop();
  return store.getState();
}

test('a changed setting survives a restart', async () => {
  (await loadSettings()).updateSettings({ themeName: 'paper' });
  expect((await loadSettings()).themeName).toBe('paper');
});

test('the stored settings carry a version', async () => {
  (await loadSettings()).updateSettings({ shadowRows: false });
  expect(JSON.parse(await keyValueStorage.getItem('settings')).version).toBe(1);
});

test('only a damaged field falls back to its default', async () => {
  await keyValueStorage.setItem('settings', '{"defaultChannelCount":5,"themeName":"mono"}');
  expect(await loadSettings()).toMatchObject({ defaultChannelCount: 4, themeName: 'mono' });
});

test.each(['{"themeName', 'null', '7'])(
  'the record %j falls back to the defaults',
  async (json) => {
    await keyValueStorage.setItem('settings', json);
    expect(await loadSettings()).toMatchObject({ isLoaded: true, themeName: 'phosphor' });
  },
);

test('a failed write shows an error', async () => {
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
  (await loadSettings()).updateSettings({ shadowRows: false });
  await yieldToEventLoop();
  expect(toast.getState().currentToast.kind).toBe('error');
});
