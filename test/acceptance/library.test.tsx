import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/createFakeServices';
import { App } from '../../src/App';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { DiskCloudStorage } from '../cloud-directory/DiskCloudStorage';
import { buildModule, buildSample } from '../support/buildModule';
import { openModule, readSavedBytes, storeModule } from '../support/library';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressPianoKey,
  pressTab,
  renderApp,
} from '../support/renderApp';

const SONG = buildModule({ name: 'Song', samples: [buildSample({ name: 'Pan flute' })] });
const ATTACHMENT_BYTES = serializeModule(buildModule({ name: 'From mail', channelCount: 6 }));

let services;

beforeEach(() => {
  services = createFakeServices();
});

const queryButton = (name) => screen.queryByRole('button', { name });

function createFile(name, bytes = ATTACHMENT_BYTES) {
  return services.fileExchange.createExternalFile(name, bytes);
}

async function chooseMenuAction(action) {
  await pressButton('Options for Song');
  await pressButton(action);
}

async function openSongAndEnterNote() {
  await openModule(SONG, services);
  await pressControl('switch', 'Record');
  await pressPianoKey('C-3');
}

async function readSavedPeriod() {
  return parseModule(await readSavedBytes(services, 'Song')).patterns[0][0][0].period;
}

describe('a module from another app', () => {
  async function receiveAttachment() {
    act(() => services.fileExchange.receiveFiles([createFile('attachment.mod')]));
    await advanceTime(0);
  }

  test('is added to the Library and opened on a cold start', async () => {
    services.fileExchange.receiveFiles([createFile('attachment.mod')]);
    render(<App services={services} />);
    expect(await screen.findByText('6 channels · Saved')).toBeOnTheScreen();
    expect(await readSavedBytes(services, 'From mail')).toEqual(ATTACHMENT_BYTES);
  });

  test('replaces the open module after saving it', async () => {
    await openSongAndEnterNote();
    await receiveAttachment();
    expect(screen.getByRole('heading', { name: 'From mail' })).toBeOnTheScreen();
    expect(await readSavedPeriod()).toBe(214);
  });

  test('closes a sheet of the Library', async () => {
    await renderApp(services);
    await pressButton('New');
    await receiveAttachment();
    expect(queryButton('Create')).toBeNull();
  });

  test('closes a sheet of the previous module', async () => {
    await openModule(SONG, services);
    await pressTab('Samples');
    await pressButton('Actions for slot 01');
    await receiveAttachment();
    expect(queryButton('Close')).toBeNull();
  });
});

test('Retry saves an edit that a full disk refused', async () => {
  await openSongAndEnterNote();
  services.fileStorage.isDiskFull = true;
  await screen.findByText('Not saved');
  services.fileStorage.isDiskFull = false;
  await pressButton('Retry');
  expect(await readSavedPeriod()).toBe(214);
});

describe('the empty Library', () => {
  beforeEach(() => renderApp(services));

  test('New includes eight starter sounds by default', async () => {
    await pressButton('New');
    await pressButton('Create');
    const { samples } = parseModule(await readSavedBytes(services, 'Untitled'));
    expect(samples.filter((sample) => sample.data.length > 0)).toHaveLength(8);
  });

  test('Try a demo song opens one', async () => {
    await pressButton('Try a demo song');
    expect(screen.getByRole('heading', { name: 'Neon Harbour' })).toBeOnTheScreen();
  });

  test('an unsupported file is refused with its cause', async () => {
    services.fileExchange.filesToPick = [createFile('a.mod', ATTACHMENT_BYTES.slice(0, 1500))];
    await pressButton('Import');
    const dialog = screen.getByLabelText('Not a supported module');
    expect(dialog).toHaveTextContent(/The file ends in the middle of its patterns/);
  });

  test('several files get one result each', async () => {
    services.fileExchange.filesToPick = [createFile('a.mod'), createFile('b', new Uint8Array(1))];
    await pressButton('Import');
    expect(screen.getByText('Added to the Library')).toBeOnTheScreen();
    expect(screen.getByText(/Not a supported module/)).toBeOnTheScreen();
  });
});

describe('a listed module', () => {
  let cloud;

  beforeEach(async () => {
    services.cloudStorage = cloud = new DiskCloudStorage();
    await storeModule(services, SONG);
    await storeModule(services, buildModule({ name: 'Other' }));
    await renderApp(services);
  });

  afterEach(() => cloud.deleteDirectory());

  test('is found by a sample name', async () => {
    fireEvent.changeText(screen.getByLabelText('Search modules'), 'flute');
    await advanceTime(0);
    expect(screen.getByLabelText(/^Options for/)).toHaveAccessibleName('Options for Song');
  });

  test('plays in the mini player without being opened', async () => {
    await pressButton('Play Song');
    await advanceTime(1500);
    expect(screen.getByText('0:01 of 0:07')).toBeOnTheScreen();
  });

  test('is renamed from the menu of a long press', async () => {
    fireEvent(queryButton('Song'), 'longPress');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Anthem');
    await pressButton('Rename');
    expect(queryButton('Anthem')).toBeOnTheScreen();
  });

  test('is shared as its file', async () => {
    await chooseMenuAction('Share');
    await pressButton('Share module file');
    expect(services.fileExchange.sharedFiles[0].bytes).toEqual(serializeModule(SONG));
  });

  test('is kept when its deletion is cancelled', async () => {
    await chooseMenuAction('Delete');
    await pressButton('Cancel');
    expect(queryButton('Song')).toBeOnTheScreen();
  });

  describe('in the cloud', () => {
    beforeEach(() => chooseMenuAction('Move to cloud'));

    test('is the only match of the Cloud filter', async () => {
      await pressTab('Cloud');
      expect(screen.getByLabelText(/^Options for/)).toHaveAccessibleName('Options for Song');
    });

    test('shows "Unavailable offline" when it cannot be read', async () => {
      cloud.isOffline = true;
      await pressButton('Song');
      expect(queryButton('Song')).toHaveTextContent(/Unavailable offline/);
    });

    test('is removed everywhere after confirmation', async () => {
      await chooseMenuAction('Delete');
      await pressButton('Delete');
      expect([queryButton('Song'), cloud.listFileNames()]).toEqual([null, []]);
    });

    test('is not listed once cloud sync is switched off', async () => {
      await pressTab('Settings');
      await pressControl('switch', 'Cloud sync');
      await pressTab('Library');
      expect([queryButton('Song'), cloud.listFileNames()]).toEqual([null, ['Song.mod']]);
    });
  });
});
