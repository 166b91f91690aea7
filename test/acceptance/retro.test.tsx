import { fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/createFakeServices';
import { FAKE_RETRO_HOST, FAKE_RETRO_PASSWORD } from '../../dev/fakes/FakeRetroLink';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { MAX_UPLOAD_SIZE } from '../../src/services/retro/retroRules';
import { DeviceStorage } from '../../src/store/retro/DeviceStorage';
import { buildModule } from '../support/buildModule';
import { openModule, storeModule } from '../support/library';
import { pressMenuTool } from '../support/patternEditor';
import { advanceTime, pressButton, pressTab, renderApp } from '../support/renderApp';

const FILE_BYTES = Uint8Array.of(1, 2, 3, 4);
const MODULE = buildModule({ name: 'Night Bus' });

let services, computer;

beforeEach(() => {
  services = createFakeServices();
  computer = services.retroLink.computer;
});

function storeDevice() {
  return new DeviceStorage(services).writeDevice({ host: FAKE_RETRO_HOST, ftpPort: 21 }, '');
}

async function openBrowser() {
  await renderApp(services);
  await pressTab('C64');
}

async function uploadFile(name, bytes) {
  services.fileExchange.filesToPick = [services.fileExchange.createExternalFile(name, bytes)];
  await pressButton('Upload');
  await pressButton('From files');
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('with a saved device', () => {
  beforeEach(storeDevice);

  test('check 9: Mount B is confirmed and gives the uploaded disk a B badge', async () => {
    await openBrowser();
    await uploadFile('game.d64', FILE_BYTES);
    await pressButton('Mount B game.d64');
    expect(screen.getByText('game.d64 is in drive B')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('game.d64, in drive B')).getByText('B')).toBeOnTheScreen();
  });

  test('an upload over 16 MB is refused', async () => {
    await openBrowser();
    await uploadFile('memory.reu', new Uint8Array(MAX_UPLOAD_SIZE + 1));
    expect(screen.getByText('Files over 16 MB can’t be uploaded.')).toBeOnTheScreen();
  });

  test('only disk images can be mounted, in any letter case', async () => {
    for (const name of ['a.D64', 'b.d71', 'c.d81', 'd.G64', 'e.prg', 'f.d64.txt']) {
      computer.writeFile(`/USB0/${name}`, FILE_BYTES);
    }
    await openBrowser();
    expect(screen.getAllByLabelText(/^Mount A [a-d]\./)).toHaveLength(4);
    expect(screen.getByText('f.d64.txt')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Mount A [ef]\./)).toBeNull();
  });

  test('running a program while another runs resets the machine', async () => {
    computer.writeFile('/USB0/second.prg', FILE_BYTES);
    computer.runningFile = '/USB0/first.prg';
    await openBrowser();
    await pressButton('Run second.prg');
    expect(computer).toMatchObject({ resetCount: 1, runningFile: '/USB0/second.prg' });
  });

  test('a Library module replaces a file after confirmation', async () => {
    computer.writeFile('/USB0/Night Bus.mod', FILE_BYTES);
    await storeModule(services, MODULE);
    await openBrowser();
    for (const name of ['Upload', 'From Library', 'Night Bus', 'Replace']) await pressButton(name);
    expect(computer.readFile('/USB0/Night Bus.mod')).toEqual(serializeModule(MODULE));
  });

  test("a refused deletion shows the device's reply", async () => {
    computer.writeFile('/USB0/intro.sid', FILE_BYTES);
    computer.isRefusing = true;
    await openBrowser();
    for (const name of ['More for intro.sid', 'Delete', 'Delete']) await pressButton(name);
    expect(screen.getByText(/Requested action not taken/)).toBeOnTheScreen();
  });

  test('5 s without an answer sets the state to offline, and Retry reconnects', async () => {
    await openBrowser();
    computer.isOffline = true;
    await pressButton('Refresh');
    await advanceTime(5000);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    computer.isOffline = false;
    await pressButton('Retry');
    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  test('a wrong password leads to Device Setup, and the right one connects', async () => {
    computer.password = FAKE_RETRO_PASSWORD;
    await openBrowser();
    await pressButton('Enter password');
    typeText('Password', FAKE_RETRO_PASSWORD);
    await pressButton('Save');
    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  test('without local network access the browser is disabled and explains why', async () => {
    services.localNetwork.access = 'denied';
    await openBrowser();
    expect(screen.getByText('Local network access is off')).toBeOnTheScreen();
    expect(screen.queryByText('Connect')).toBeNull();
    await pressButton('Open settings');
    expect(services.system.settingsOpenCount).toBe(1);
  });

  test('Play on C64 plays the open module in one step', async () => {
    await openModule(MODULE, services);
    await pressMenuTool('Play on C64');
    expect(computer.runningFile).toEqual(serializeModule(MODULE));
  });
});

describe('without a saved device', () => {
  test('check 10: a wrong host is unreachable after 5 s, with Retry', async () => {
    await openBrowser();
    typeText('Device address', 'wrong-host.local');
    await pressButton('Connect');
    await advanceTime(4999);
    expect(screen.queryByText('Device unreachable')).toBeNull();
    await advanceTime(1);
    expect(screen.getByText('Device unreachable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('Play on C64 in the Library opens Device Setup and then plays', async () => {
    await storeModule(services, MODULE);
    await renderApp(services);
    fireEvent(await screen.findByRole('button', { name: 'Night Bus' }), 'longPress');
    await pressButton('Play on C64');
    typeText('Host', ` FTP://${FAKE_RETRO_HOST.toUpperCase()}/ `);
    await pressButton('Save and play');
    expect(computer.runningFile).toEqual(serializeModule(MODULE));
  });
});
