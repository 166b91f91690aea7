import { createFakeServices } from '../../../dev/createFakeServices';
import { buildModule, buildSample } from '../../../test/support/buildModule';
import { serializeModule } from '../../core/mod-format/serializeModule';
import { renderSong } from '../../core/playback/renderSong';
import { encodeWav } from '../../core/sampling/audio-files/encodeWav';
import { createSettingsStore } from '../settings/createSettingsStore';
import { createToastStore } from '../toast/createToastStore';
import { createAudioExportStore } from './createAudioExportStore';

const ROW_SECONDS = 0.12;
const BYTES_PER_SECOND = 176_400;

/** Four rows, two rows, then a jump back to the start. */
const LOOPING_MODULE = buildModule({
  samples: [buildSample({ loopLength: 32 })],
  patterns: [{ 0: 'C-3 01', 3: '--- -- D00' }, { 1: '--- -- B00' }],
});
const LOOPING_SONG = { module: LOOPING_MODULE, name: 'Loop' };
const LONG_SONG = { module: buildModule({ orders: new Array(50).fill(0) }), name: 'Long' };

let services, settings, toast, store;

beforeEach(() => {
  services = createFakeServices();
  toast = createToastStore();
  settings = createSettingsStore({ services, toast });
  store = createAudioExportStore({ services, settings, toast });
});

function getSharedFile() {
  return services.fileExchange.sharedFiles[0];
}

test('the shared module is the saved file, under a safe name', async () => {
  await store.getState().shareModule({ module: LOOPING_MODULE, name: '../AC/DC' });
  expect(getSharedFile().name).toBe('AC DC.mod');
  expect(getSharedFile().bytes).toEqual(serializeModule(LOOPING_MODULE));
});

test('the WAV file is the song with the sound from Settings', async () => {
  const sound = { soundModel: 'a500', stereoWidth: 1 };
  settings.getState().updateSettings(sound);
  await store.getState().shareAudio(LOOPING_SONG);
  const expected = encodeWav(renderSong(LOOPING_MODULE, { sampleRate: 44_100, ...sound }));
  expect(Buffer.compare(getSharedFile().bytes, expected)).toBe(0);
});

test('a song that loops forever is exported once through', async () => {
  await store.getState().shareAudio(LOOPING_SONG);
  expect(getSharedFile().bytes.length / BYTES_PER_SECOND).toBeCloseTo(6 * ROW_SECONDS);
});

test('a pattern export holds that pattern alone', async () => {
  await store.getState().shareAudio({ ...LOOPING_SONG, patternIndex: 1 });
  expect(getSharedFile().name).toBe('Loop pattern 01.wav');
  expect(getSharedFile().bytes.length / BYTES_PER_SECOND).toBeCloseTo(2 * ROW_SECONDS);
});

test('the clipboard gets the first 6 minutes of a longer song, with a warning', async () => {
  let byteCount = 0;
  const file = {
    uri: 'file:///long.wav',
    appendBytes: (bytes) => (byteCount += bytes.length),
    deleteFile() {},
  };
  services.fileExchange.createTemporaryFile = () => file;
  await store.getState().copyAudio(LONG_SONG);
  expect(services.audioShare.copiedFileUri).toBe(file.uri);
  expect(byteCount).toBe(44 + 360 * BYTES_PER_SECOND);
  expect(toast.getState().currentToast.message).toBe('Copied the first 6 minutes');
});

test('cancelling shares nothing, leaves no file and reports no error', async () => {
  const result = store.getState().shareAudio(LONG_SONG);
  expect(store.getState().activeExport.fileName).toBe('Long.wav');
  store.getState().cancelExport();
  expect(await result).toBe(false);
  expect(services.fileExchange.files.size).toBe(0);
  expect([store.getState().activeExport, toast.getState().currentToast]).toEqual([null, null]);
});

test('full storage is named as the cause', async () => {
  services.fileExchange.isDiskFull = true;
  await store.getState().shareAudio(LOOPING_SONG);
  expect(toast.getState().currentToast.detail).toMatch('Free some storage');
});

test('a refusing clipboard is named as the cause', async () => {
  services.audioShare.isRefusing = true;
  await store.getState().copyAudio(LOOPING_SONG);
  expect(toast.getState().currentToast.detail).toMatch('audio clipboard is not available');
});
