import { strFromU8, unzipSync } from 'fflate';

import { createFakeServices } from '../../../dev/createFakeServices';
import { buildModule, buildSample } from '../../../test/support/buildModule';
import { demodulateSyro } from '../../../test/support/demodulateSyro';
import { storeModule } from '../../../test/support/storedModules';
import { EMPTY_SAMPLE } from '../../core/mod-format/Module';
import { createStores } from '../createStores';
import { getSampleStatus } from './HardwareState';

const MODULE = buildModule({
  samples: [buildSample(), buildSample(), buildSample({ name: '', loopLength: 32 })],
});

let services, stores, moduleId;
const getState = () => stores.hardware.getState();

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  moduleId = await storeModule(services, MODULE);
  stores = createStores(services);
  await jest.advanceTimersByTimeAsync(10);
  await getState().loadModule(moduleId);
  getState().updateOptions({ sampleNumbers: [1, 2, 3] });
});

afterEach(() => jest.clearAllTimers());

async function sendFor(durationMs) {
  getState().requestTransfer();
  await jest.advanceTimersByTimeAsync(durationMs);
}

test('a job is queued, sending and then done', async () => {
  const statuses = new Set();
  stores.hardware.subscribe(({ job }) => job && statuses.add(job.status));
  await sendFor(10_000);
  expect([...statuses]).toEqual(['queued', 'sending', 'done']);
});

test('each sample has its own status', async () => {
  await sendFor(3000);
  const statuses = [1, 2, 3].map((sampleNumber) => getSampleStatus(getState(), sampleNumber));
  expect(statuses).toEqual(['done', 'sending', 'queued']);
});

test('the duration shown before sending is that of the signal', async () => {
  await jest.advanceTimersByTimeAsync(0);
  const { durationSeconds } = getState().timing;
  await sendFor(0);
  expect(services.transferOut.sentSignals[0].length / 176_400).toBeCloseTo(durationSeconds);
});

test('the duration is still measured after a job is cancelled early', async () => {
  getState().toggleSample(1);
  getState().requestTransfer();
  getState().stopTransfer('cancelled');
  await jest.advanceTimersByTimeAsync(0);
  expect(getState().timing.itemEndProgress).toHaveLength(2);
});

test('a transfer stops the song and silences other apps', async () => {
  stores.playback.getState().playModule(moduleId, MODULE);
  await sendFor(500);
  expect(stores.playback.getState().status).toBe('stopped');
  expect(services.audioEngine.sessionMode).toBe('exclusive');
});

test('the screen stays awake until the transfer ends', async () => {
  await sendFor(500);
  expect(services.system.keepAwakeTags.size).toBe(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(services.system.keepAwakeTags.size).toBe(0);
});

test.each(['speaker', 'bluetooth', 'other'])('nothing plays on the route %s', async (route) => {
  services.audioEngine.setOutputRoute(route);
  await sendFor(500);
  expect(services.transferOut.sentSignals).toEqual([]);
});

test('a refused plan is not sent', async () => {
  getState().updateOptions({ firstSlot: 98 });
  await sendFor(500);
  expect(services.transferOut.sentSignals).toEqual([]);
});

test.each([
  ['routeChanged', () => services.audioEngine.setOutputRoute('speaker')],
  ['interrupted', () => services.audioEngine.interruptOutput()],
  ['screenLeft', () => services.system.setForeground(false)],
])('the job fails as %s, falls silent and releases the output', async (failure, triggerEvent) => {
  await sendFor(500);
  triggerEvent();
  expect(services.transferOut.isPlaying).toBe(false);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getState().job).toMatchObject({ status: 'failed', failure });
  expect(services.audioEngine.sessionMode).toBe('standard');
});

test('unplugging while the job is queued keeps the signal off the speaker', async () => {
  getState().requestTransfer();
  services.audioEngine.setOutputRoute('speaker');
  await jest.advanceTimersByTimeAsync(500);
  expect(services.transferOut.sentSignals).toEqual([]);
});

test('a route event that keeps the cable does not stop the job', async () => {
  await sendFor(500);
  services.audioEngine.setOutputRoute('wired');
  expect(getState().job.status).toBe('sending');
});

test('an immediate retry is not disturbed by the cancelled job', async () => {
  await sendFor(500);
  getState().stopTransfer('cancelled');
  await sendFor(10_000);
  expect(getState().job.status).toBe('done');
});

test('full storage fails the job with its cause', async () => {
  services.transferOut.fileExchange.isDiskFull = true;
  await sendFor(0);
  expect(getState().job.failure).toBe('storageFailed');
});

test('a refusing player fails the job with its cause', async () => {
  services.transferOut.isRefusing = true;
  await sendFor(0);
  expect(getState().job.failure).toBe('playbackFailed');
});

test('the options are locked during a transfer', async () => {
  await sendFor(500);
  getState().toggleSample(1);
  expect(getState().sampleNumbers).toEqual([1, 2, 3]);
});

test('a sample that was cleared in the editor leaves the selection', async () => {
  await stores.library.getState().openModule(moduleId);
  stores.document.getState().commitSample(2, EMPTY_SAMPLE);
  await getState().loadModule(moduleId);
  expect(getState().sampleNumbers).toEqual([1, 3]);
});

test('a failed job is dismissed when an edit leaves nothing to retry', async () => {
  getState().updateOptions({ sampleNumbers: [2] });
  await sendFor(500);
  getState().leaveScreen();
  await stores.library.getState().openModule(moduleId);
  stores.document.getState().commitSample(2, EMPTY_SAMPLE);
  await getState().loadModule(moduleId);
  expect(getState().job).toBeNull();
});

test('the models survive a restart', async () => {
  getState().updateOptions({ samplerModel: 'volca sample2', synthModel: 'prologue' });
  stores = createStores(services);
  await jest.advanceTimersByTimeAsync(0);
  expect(getState()).toMatchObject({ samplerModel: 'volca sample2', synthModel: 'prologue' });
});

test('the signal can be shared as a WAV file', async () => {
  await getState().shareSignal('Song');
  const [{ name, bytes }] = services.fileExchange.sharedFiles;
  expect(name).toBe('Song volca transfer.wav');
  expect(demodulateSyro(bytes).map(({ slot }) => slot)).toEqual([0, 1, 2]);
});

test('oscillators with equal names are separate files in the archive', async () => {
  await getState().exportOscillators([1, 2], 'Song');
  const fileNames = Object.keys(unzipSync(services.fileExchange.sharedFiles[0].bytes));
  expect(fileNames).toEqual(['01 Square.ntkdigunit', '02 Square.ntkdigunit']);
});

test('the synth shows the number of an unnamed sample', async () => {
  await getState().exportOscillators([3], 'Song');
  const files = unzipSync(services.fileExchange.sharedFiles[0].bytes);
  expect(JSON.parse(strFromU8(files['osc_Sample_03/manifest.json'])).header.name).toBe('Sample 03');
});

test('a double tap on Export opens one share sheet', async () => {
  services.fileExchange.shareFile = jest.fn(() => new Promise(() => {}));
  void getState().exportOscillators([1], 'Song');
  await jest.advanceTimersByTimeAsync(100);
  void getState().exportOscillators([1], 'Song');
  await jest.advanceTimersByTimeAsync(100);
  expect(services.fileExchange.shareFile).toHaveBeenCalledTimes(1);
});

test('samples no longer count as exported after leaving, since they can be edited', async () => {
  await getState().exportOscillators([1], 'Song');
  getState().leaveScreen();
  expect(getState().exportedSampleNumbers).toEqual([]);
});

test('leaving the screen stops a looping oscillator preview', async () => {
  await getState().previewOscillator(3);
  expect(stores.playback.getState().previewIds).toHaveLength(1);
  getState().leaveScreen();
  expect(stores.playback.getState().previewIds).toEqual([]);
});
