import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { createFakeServices } from '../../dev/createFakeServices';
import { buildModule, buildSample } from '../support/buildModule';
import { demodulateSyro } from '../support/demodulateSyro';
import { storeModule } from '../support/library';
import { advanceTime, pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';
import { generateWaveform } from '../support/syroWaveforms';

// Saving zeroes the first two bytes of a one-shot sample.
const KICK = buildSample({ name: 'Kick', data: generateWaveform('decay', 1000).fill(0, 0, 2) });
const PAD = buildSample({ name: 'Pad', data: generateWaveform('triangle', 600) });
const MODULE = buildModule({ samples: [KICK, PAD], patterns: [{ 0: 'C-3 01', 4: 'C-3 01 444' }] });

let services;

beforeEach(async () => {
  services = createFakeServices();
  await storeModule(services, MODULE);
  await renderApp(services);
  await pressTab('Hardware');
  await pressControl('checkbox', '01 Kick');
});

function expectStatus(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

async function startSending() {
  await pressButton('Send');
  await advanceTime(500);
}

test('sample 1 reaches slot 5, at 100% and done', async () => {
  await pressButton('Target slot');
  fireEvent.changeText(screen.getByLabelText('Slot number'), '5');
  await pressButton('Set');
  expect(screen.getByText('Replaces slot 5')).toBeOnTheScreen();
  expect(screen.getByText(/connect audio out to the sync-in jack/i)).toBeOnTheScreen();

  await pressButton('Send');
  await advanceTime(4000);

  expectStatus('Done');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  const [receivedItem] = demodulateSyro(services.transferOut.sentSignals[0]);
  expect([receivedItem.slot, receivedItem.data]).toEqual([5, KICK.data]);
});

test('a transfer offers Cancel and no pause', async () => {
  await startSending();
  expectStatus('Sending 1 of 1');
  expect(screen.queryByRole('button', { name: /pause/i })).toBeNull();
  await pressButton('Cancel transfer');
  expectStatus('Failed');
});

test('leaving the screen cancels the transfer and sets failed, with Retry', async () => {
  await startSending();
  await pressTab('Library');
  expect(services.transferOut.isPlaying).toBe(false);
  await pressTab('Hardware');
  expectStatus('Failed');
  await pressButton('Retry');
  await advanceTime(4000);
  expectStatus('Done');
});

test('the volume check holds a transfer back below 80%', async () => {
  services.audioEngine.outputVolume = 0.79;
  await startSending();
  expect(screen.getByText('Turn the volume up')).toBeOnTheScreen();
  expect(services.transferOut.sentSignals).toEqual([]);
  services.audioEngine.outputVolume = 0.8;
  await pressButton('Check again');
  await advanceTime(500);
  expectStatus('Sending 1 of 1');
});

test('Send is disabled on the speaker, with the reason', async () => {
  act(() => services.audioEngine.setOutputRoute('speaker'));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText(/Plug in a cable first/)).toBeOnTheScreen();
});

test('a pattern is shown, then sent as four patterns after its samples', async () => {
  await pressTab('Pattern');
  expect(screen.getByLabelText('Part 1: Kick, slot 0, 2 notes')).toBeOnTheScreen();
  expect(screen.getByText('Vibrato')).toBeOnTheScreen();
  await startSending();
  const [sample, ...patterns] = demodulateSyro(services.transferOut.sentSignals[0]);
  expect(sample.data).toEqual(KICK.data);
  const triggerMasks = patterns.map(({ patternBytes }) => patternBytes.readUInt16LE(34));
  expect(triggerMasks).toEqual([0b10001, 0, 0, 0]);
});

test('each selected sample is shared as an oscillator for the chosen synth', async () => {
  await pressTab('Synth · NTS-1');
  await pressTab('prologue');
  await pressControl('checkbox', '02 Pad');
  await pressButton('Export');
  await within(screen.getByRole('checkbox', { name: '01 Kick' })).findByText('Done');
  await pressButton('Export');
  await screen.findByText('2 oscillators exported');
  const { sharedFiles } = services.fileExchange;
  expect(sharedFiles.map(({ name }) => name)).toEqual(['01 Kick.prlgunit', '02 Pad.prlgunit']);
  expect(Object.keys(unzipSync(sharedFiles[1].bytes))).toContain('osc_Pad/payload.bin');
});
