import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../../dev/createFakeServices';
import { encodeLatin1 } from '../../src/core/common/latin1';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { getPeakLevel, quantizeFrames } from '../../src/core/sampling/quantization';
import { buildWav } from '../support/audioFiles';
import { buildModule, buildSample } from '../support/buildModule';
import { openModule, readSavedBytes, storeModule } from '../support/library';
import {
  advanceTime,
  performAccessibilityAction,
  pressButton,
  pressControl,
  pressPianoKey,
  pressTab,
} from '../support/renderApp';
import { createTone } from '../support/signals';

/** 1,000 bytes: a tone in the first 400, then silence. The loop is 200..600. */
const SAMPLE = buildSample({
  name: 'Tone',
  data: quantizeFrames(createTone({ frequencyHz: 25, sampleRate: 1000 }).fill(0, 400)),
  loopStart: 200,
  loopLength: 400,
});

let services;

beforeEach(() => {
  services = createFakeServices();
  services.audioEngine.isCapturing = true;
});

async function openSampleList() {
  await openModule(buildModule({ name: 'Song', samples: [SAMPLE] }), services);
  await pressTab('Samples');
}

/** Lays the waveform out at one point per byte, with byte 0 at x = 20. */
async function openSampleEditor() {
  await openSampleList();
  await pressButton('01 Tone');
  fireEvent(screen.getByLabelText('Waveform'), 'layout', {
    nativeEvent: { layout: { width: 1040, height: 300 } },
  });
  await advanceTime(0);
}

async function dragHorizontally(testId, startX, ...translations) {
  const events = [0, 0, ...translations].map((translationX) => ({
    translationX,
    x: startX + translationX,
  }));
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(0);
}

async function pressSlotAction(name) {
  await pressButton('Actions for slot 01');
  await pressButton(name);
}

async function readSavedModule() {
  await advanceTime(1000);
  return parseModule(await readSavedBytes(services, 'Song'));
}

/** Lets 200 ms play and returns the peak level of their last half. */
async function measureOutputLevel() {
  await advanceTime(200);
  return getPeakLevel(services.audioEngine.getCapturedOutput().channelData[0].subarray(-4800));
}

describe('Sample Editor', () => {
  beforeEach(openSampleEditor);

  test('a loop end dragged past a 1,000-byte sample clamps to 1,000', async () => {
    await dragHorizontally('loop-end-pan', 620, 300, 900);
    expect(screen.getByLabelText('Loop end')).toHaveAccessibilityValue({ text: '1,000' });
    expect((await readSavedModule()).samples[0]).toMatchObject({ loopStart: 200, loopLength: 800 });
  });

  test('a screen reader moves a loop handle', async () => {
    await performAccessibilityAction(screen.getByLabelText('Loop start'), 'decrement');
    expect(screen.getByLabelText('Loop start')).toHaveAccessibilityValue({ text: '180' });
  });

  test('a screen reader makes a selection', async () => {
    await performAccessibilityAction(screen.getByLabelText('Selection start'), 'increment');
    await performAccessibilityAction(screen.getByLabelText('Selection end'), 'decrement');
    expect(screen.getByText('20 – 980 · 960 bytes')).toBeOnTheScreen();
  });

  test('a loop dragged into the silent part is heard in the running preview', async () => {
    await pressButton('Preview');
    expect(await measureOutputLevel()).toBeGreaterThan(0.05);
    await dragHorizontally('loop-start-pan', 220, 250);
    expect(await measureOutputLevel()).toBeLessThan(0.005);
  });

  test('Trim keeps the dragged selection', async () => {
    await dragHorizontally('waveform-pan', 120, 200);
    await pressButton('Trim');
    expect((await readSavedModule()).samples[0].data).toEqual(SAMPLE.data.slice(100, 300));
  });

  test('the finetune slider is saved', async () => {
    fireEvent(screen.getByLabelText('Finetune'), 'valueChange', 0);
    expect((await readSavedModule()).samples[0].finetune).toBe(-8);
  });

  test('a hardware key plays the sample with a playhead', async () => {
    act(() => services.hardwareKeyboard.pressKey('KeyQ'));
    expect(await measureOutputLevel()).toBeGreaterThan(0.05);
    expect(screen.getByTestId('playhead')).toBeOnTheScreen();
  });
});

describe('import', () => {
  beforeEach(openSampleList);

  async function importFile(bytes, fileProperties = {}) {
    const file = services.fileExchange.createExternalFile('Break.wav', bytes);
    services.fileExchange.filesToPick = [{ ...file, ...fileProperties }];
    await pressSlotAction('Import file');
  }

  async function expectRefusal(cause) {
    expect(await screen.findByText(cause)).toBeOnTheScreen();
    expect(screen.getByText('1,000 B · Vol 64 · Fine 0')).toBeOnTheScreen();
  }

  test('a file longer than a slot is truncated with a warning', async () => {
    await importFile(buildWav({ frameCount: 140_000 }));
    expect(await screen.findByText('Truncated to 131,070 bytes')).toBeOnTheScreen();
    expect((await readSavedModule()).samples[0].data).toHaveLength(131_070);
  });

  test('each kind of unreadable file is refused with its own cause', async () => {
    const filesAndCauses = [
      [buildWav().subarray(0, 100), /is cut short/],
      [buildWav({ formatTag: 0x31 }), /cannot read GSM 6.10 encoding/],
      [encodeLatin1('Shopping list'), /not a WAV, AIFF/],
      [encodeLatin1('fLaC'), /is damaged/],
    ];
    for (const [bytes, cause] of filesAndCauses) {
      await importFile(bytes);
      await expectRefusal(cause);
    }
  });

  test('a file over 64 MB is refused before it is read', async () => {
    const readBytes = jest.fn();
    await importFile(buildWav(), { size: 64 * 1024 * 1024 + 1, readBytes });
    await expectRefusal(/larger than 64 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('an empty audio clipboard is refused with its cause', async () => {
    await pressSlotAction('Paste from audio clipboard');
    await expectRefusal(/clipboard has no audio/);
  });

  test('a starter sound fills the slot', async () => {
    await pressSlotAction('Starter sounds');
    await pressButton('Snare');
    expect((await readSavedModule()).samples[0].name).toBe('Snare');
  });
});

test('a sample from another module keeps its properties', async () => {
  const sample = buildSample({ name: 'Organ', volume: 40, finetune: -3, loopLength: 32 });
  await storeModule(services, buildModule({ name: 'Other song', samples: [sample] }));
  await openSampleList();
  await pressSlotAction('From another module');
  await pressButton('Other song');
  await pressButton('Organ');
  expect((await readSavedModule()).samples[0]).toMatchObject(sample);
});

test('undoing a note keeps a sample that was recorded after it', async () => {
  await openModule(buildModule({ name: 'Song' }), services);
  await pressControl('switch', 'Record');
  await pressPianoKey('C-3');
  expect((await readSavedModule()).patterns[0][0][0].period).toBe(214);
  await pressTab('Samples');
  await pressSlotAction('Record');
  await pressButton('Record');
  await advanceTime(500);
  await pressButton('Stop');
  await pressButton('Keep');
  await advanceTime(10_000);

  await pressTab('Pattern');
  await pressButton('Undo');
  const { patterns, samples } = await readSavedModule();
  expect(patterns[0][0][0].period).toBe(0);
  expect(samples[0].data.length).toBeGreaterThan(4000);
});
