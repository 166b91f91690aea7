import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/createFakeServices';
import { storeSettings } from '../../dev/scenarios/Scenario';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { getInitialTempo } from '../../src/core/mod-format/tempo';
import { buildModule } from '../support/buildModule';
import { openModule, readSavedBytes } from '../support/library';
import { formatPattern } from '../support/patternText';
import { advanceTime, pressButton, pressTab, renderApp } from '../support/renderApp';

let services;

async function openSong(moduleOptions) {
  services = await openModule(buildModule(moduleOptions));
}

async function readSavedModule(name = 'Test song') {
  await advanceTime(1000);
  return parseModule(await readSavedBytes(services, name));
}

async function typeKeys(...shortcuts) {
  for (const shortcut of shortcuts)
    await act(async () => services.hardwareKeyboard.tapKey(shortcut));
}

describe('Order List', () => {
  test('a repeated position shows its start time and is saved', async () => {
    await openSong({ patterns: [{}, {}] });
    await pressTab('Order');
    await pressButton('Actions for position 00');
    await pressButton('Repeat position');
    expect(screen.getByText('Song length 3 of 128 · 0:23')).toBeOnTheScreen();
    expect(screen.getByText('0:15')).toBeOnTheScreen();
    expect((await readSavedModule()).orders).toEqual([0, 0, 1]);
  });

  test('unused patterns are removed on request', async () => {
    await openSong({ patterns: [{}, { 0: 'C-3' }], orders: [0] });
    await pressTab('Order');
    await pressButton('Remove unused patterns');
    expect((await readSavedModule()).patterns).toHaveLength(1);
  });
});

describe('module properties', () => {
  test('a tapped tempo is saved', async () => {
    await openSong();
    await pressButton('Tempo');
    const tapButton = await screen.findByRole('button', { name: 'Tap tempo' });
    for (let tap = 0; tap < 3; tap++) {
      fireEvent.press(tapButton);
      await advanceTime(400);
    }
    expect(getInitialTempo(await readSavedModule()).bpm).toBe(150);
  });

  test("with Link peers, the BPM control leaves the module's BPM unchanged", async () => {
    services = createFakeServices();
    services.linkSession.setRemoteState({ peerCount: 1, bpm: 98 });
    await storeSettings(services, { linkEnabled: true });
    await openModule(buildModule(), services);
    await pressButton('Tempo');
    await pressButton('Decrease BPM');
    expect(screen.getByLabelText('BPM 97')).toBeOnTheScreen();
    expect(getInitialTempo(await readSavedModule()).bpm).toBe(125);
  });

  test('the sheet closes when a module from another app opens', async () => {
    await openSong();
    await pressButton('Tempo');
    const { fileExchange } = services;
    const bytes = serializeModule(buildModule({ name: 'Attachment' }));
    act(() => fileExchange.receiveFiles([fileExchange.createExternalFile('song.mod', bytes)]));
    await screen.findByRole('heading', { name: 'Attachment' });
    expect(screen.queryByText('Module properties')).toBeNull();
  });

  test('a new name is saved', async () => {
    await openSong();
    await pressButton('Tempo');
    await pressButton('Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Second wind');
    await pressButton('Rename');
    expect((await readSavedModule('Second wind')).name).toBe('Second wind');
  });

  test('channels with notes are removed only after confirmation', async () => {
    await openSong({ channelCount: 6, patterns: [{ 0: '| | | | C-3' }] });
    await pressButton('Tempo');
    await pressTab('4 channels');
    expect((await readSavedModule()).channelCount).toBe(6);
    await pressButton('Reduce');
    expect((await readSavedModule()).channelCount).toBe(4);
  });
});

describe('hardware keyboard', () => {
  test('writes notes only while the pattern is in front', async () => {
    await openSong();
    await typeKeys('Space', 'KeyQ');
    await pressButton('Tempo');
    await typeKeys('KeyW');
    await pressButton('Close');
    await pressTab('Order');
    await typeKeys('KeyE');
    expect(formatPattern((await readSavedModule()).patterns[0])).toEqual({ 0: 'C-3 01' });
  });

  test('Save writes the file at once', async () => {
    await openSong();
    await typeKeys('Backquote', 'Primary+KeyS');
    const { patterns } = parseModule(await readSavedBytes(services, 'Test song'));
    expect(formatPattern(patterns[0])).toEqual({ 0: '--- -- C00' });
  });

  test('the reference lists the shortcuts of the chosen layout', async () => {
    services = createFakeServices();
    await storeSettings(services, { keyboardLayout: 'protracker' });
    await renderApp(services);
    await pressTab('Settings');
    await pressButton('Effects and shortcuts');
    await pressTab('Keyboard');
    expect(screen.getByText('F6–F9')).toBeOnTheScreen();
  });
});
