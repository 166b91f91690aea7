import { screen } from '@testing-library/react-native';

import { decodeLatin1 } from '../../src/core/common/latin1';
import { formatCell } from '../../src/core/mod-format/formatCell';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { buildModule, buildSample } from '../support/buildModule';
import { openModule, readSavedBytes } from '../support/library';
import {
  getCursor,
  layOutGrid,
  moveCursor,
  pressMenuTool,
  scrollRows,
} from '../support/patternEditor';
import {
  advanceFrames,
  advanceTime,
  countCommits,
  pressButton,
  pressControl,
  pressPianoKey,
  pressTab,
  renderApp,
} from '../support/renderApp';

const EMPTY_CELL_TEXT = '··· ·· ···';
let services;

async function openEditor(options = {}) {
  services = await openModule(
    buildModule({ samples: [buildSample(), buildSample({ name: 'Bass' })], ...options }),
  );
  await layOutGrid();
}

/** Returns the text of each cell of the first pattern, as autosave wrote it. */
async function readSavedRows() {
  await advanceTime(1000);
  const module = parseModule(await readSavedBytes(services, 'Test song'));
  return module.patterns[0].map((row) => row.map(formatCell));
}

async function readSavedTrack(channelIndex) {
  return (await readSavedRows()).map((row) => row[channelIndex]);
}

describe('a new 8-channel module', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('New');
    await pressControl('radio', '8 channels');
    await pressButton('Create');
    await layOutGrid();
  });

  test('opens with 64 rows and 8 channels', () => {
    expect(getCursor()).toHaveAccessibleName('Pattern, 64 rows, 8 channels');
  });

  test('appears in the Library', async () => {
    await pressButton('Back');
    expect(await screen.findByText(/^8 channels ·/)).toBeOnTheScreen();
  });

  test('writes the first key press', async () => {
    await pressPianoKey('C-3');
    await moveCursor('decrement');
    expect(getCursor()).toHaveAccessibilityValue({ text: /C-3, sample 01$/ });
  });
});

describe('after saving a note on channel 7', () => {
  beforeEach(async () => {
    await openEditor({ channelCount: 8 });
    await pressControl('switch', 'Record');
    await moveCursor('previousChannel', 2);
    await pressPianoKey('E-3');
    await pressMenuTool('Save');
  });

  test('the note is intact after a restart', async () => {
    screen.unmount();
    await renderApp(services);
    await pressButton('Test song');
    await layOutGrid();
    await moveCursor('previousChannel', 2);
    expect(getCursor()).toHaveAccessibilityValue({
      text: 'Row 00, channel 7, note field: E-3, sample 01',
    });
  });

  test('the file tag is 8CHN', async () => {
    const bytes = await readSavedBytes(services, 'Test song');
    expect(decodeLatin1(bytes.subarray(1080, 1084))).toBe('8CHN');
  });
});

test('Record triggers a haptic', async () => {
  await openEditor();
  await pressControl('switch', 'Record');
  expect(services.system.hapticCount).toBe(1);
});

test('keys only preview in an existing module', async () => {
  await openEditor();
  await pressPianoKey('C-3');
  expect(screen.getByText('Preview only')).toBeOnTheScreen();
  expect(getCursor()).toHaveAccessibilityValue({ text: /^Row 00.*empty$/ });
});

test('scrolling down from row 63 wraps to row 00 of the same pattern', async () => {
  await openEditor({ patterns: [{ 0: 'C-1' }, { 0: 'D-1' }] });
  await moveCursor('decrement');
  expect(getCursor()).toHaveAccessibilityValue({ text: /^Row 63/ });
  await scrollRows(1);
  expect(getCursor()).toHaveAccessibilityValue({ text: /^Row 00.*C-1$/ });
});

test('the cursor follows playback', async () => {
  await openEditor();
  await pressButton('Play song');
  await advanceTime(1050);
  await pressButton('Stop');
  expect(getCursor()).toHaveAccessibilityValue({ text: /^Row 08/ });
});

describe('React commits', () => {
  test('occur only at the start and end of a fling over 30 rows', async () => {
    await openEditor();
    await pressTab('Effects');
    await advanceTime(1000);
    expect(await countCommits(() => scrollRows(1, 4000))).toBeLessThanOrEqual(4);
    expect(getCursor()).toHaveAccessibilityValue({ text: /^Row 3\d/ });
  });

  test('do not occur while the cursor follows 25 rows', async () => {
    await openEditor({ patterns: [{ 0: 'C-3 01 F01' }] });
    await pressButton('Play song');
    await advanceFrames(350);
    expect(await countCommits(() => advanceFrames(500))).toBe(0);
  });
});

describe('a render error', () => {
  beforeEach(async () => {
    await openEditor();
    await pressButton('Note off');
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(services.system, 'interceptBackButton').mockImplementation(() => {
      throw new Error('simulated render error');
    });
    await pressButton('Menu');
  });

  afterEach(() => console.error.mockRestore());

  test('shows a recovery screen that leads to the Library', async () => {
    await pressButton('Back to Library');
    expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });

  test('loses no edit', async () => {
    expect((await readSavedRows())[0][0]).toBe('··· ·· C00');
  });
});

describe('a track pasted into another channel', () => {
  beforeEach(async () => {
    await openEditor({ patterns: [{ 0: 'C-3 01 C40 | A-1 02', 9: '| B-1 02', 63: 'G-2 01 037' }] });
    await pressButton('Select');
    await pressTab('Track');
    await pressButton('Copy');
    await pressButton('Done');
    await moveCursor('nextChannel');
    await pressButton('Paste');
  });

  test('has identical cells', async () => {
    expect(await readSavedTrack(1)).toEqual(await readSavedTrack(0));
  });

  test('is replaced by the original on Undo', async () => {
    await advanceTime(7000);
    await pressButton('Undo');
    const track = await readSavedTrack(1);
    expect([track[0], track[9], track[63]]).toEqual(['A-1 02 ···', 'B-1 02 ···', EMPTY_CELL_TEXT]);
  });
});

test('auto-chord major with spread 3 writes C-3, E-3 and G-3', async () => {
  await openEditor();
  await pressControl('switch', 'Record');
  await pressButton('Auto-chord');
  await pressControl('switch', 'Auto-chord');
  await pressButton('Close');
  await pressPianoKey('C-3');
  expect((await readSavedRows())[0]).toEqual([
    'C-3 01 ···',
    'E-3 01 ···',
    'G-3 01 ···',
    EMPTY_CELL_TEXT,
  ]);
});

test('the sample pad writes a sample number', async () => {
  await openEditor({ patterns: [{ 0: 'C-3 01' }] });
  await moveCursor('nextField');
  await pressButton('02 Bass');
  expect((await readSavedRows())[0][0]).toBe('C-3 02 ···');
});

test('picking a sample plays it', async () => {
  await openEditor();
  await pressButton('Current sample');
  await pressControl('radio', '02 Bass');
  expect(services.audioEngine.isRunning).toBe(true);
});

test('the sample picker opens the Recorder on a free slot', async () => {
  await openEditor();
  await pressButton('Current sample');
  await pressButton('Record a sample');
  expect(await screen.findByText('Into slot 03')).toBeOnTheScreen();
});

test("the menu's Effect pad expands a collapsed dock", async () => {
  await openEditor();
  await pressButton('Hide keys');
  await pressMenuTool('Effect pad');
  expect(screen.getByLabelText('C Volume')).toBeOnTheScreen();
});

describe('the effect pad', () => {
  beforeEach(async () => {
    await openEditor();
    await pressTab('Effects');
  });

  test('describes the effect that its steppers set', async () => {
    await pressButton('0 Arpeggio');
    await pressButton('Decrease Second');
    expect(screen.getByText('Minor chord: +3 and +7 semitones')).toBeOnTheScreen();
  });

  test('writes an E command', async () => {
    await pressButton('E Extended');
    await pressButton('EC Note cut');
    expect((await readSavedRows())[0][0]).toBe('··· ·· EC3');
  });

  test('writes three digits from the hex keypad', async () => {
    await pressControl('switch', 'Hex keypad');
    for (const digit of 'A0F') await pressButton(digit);
    expect((await readSavedRows())[0][0]).toBe('··· ·· A0F');
  });
});

describe('a selection of four rows', () => {
  beforeEach(async () => {
    await openEditor({ patterns: [{ 0: 'C-2 01' }] });
    await pressButton('Select');
  });

  test('is transposed by an octave', async () => {
    await pressButton('Transpose');
    await pressButton('Octave up');
    expect((await readSavedRows())[0][0]).toBe('C-3 01 ···');
  });

  test('is filled on every third row', async () => {
    await pressButton('More');
    await pressButton('Fill');
    await pressButton('Decrease Every');
    await pressButton('Fill selection');
    expect((await readSavedTrack(0)).slice(0, 4)).toEqual([
      'C-3 01 ···',
      EMPTY_CELL_TEXT,
      EMPTY_CELL_TEXT,
      'C-3 01 ···',
    ]);
  });

  test('gets another sample', async () => {
    await pressButton('More');
    await pressButton('Change sample');
    await pressControl('radio', '02 Bass');
    expect((await readSavedRows())[0][0]).toBe('C-2 02 ···');
  });
});
