import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/createFakeServices';
import { storeSettings } from '../../dev/scenarios/Scenario';
import { buildModule } from '../support/buildModule';
import { openModule } from '../support/library';
import { pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';

let services;

async function openSettings() {
  await renderApp(services);
  await pressTab('Settings');
}

async function changePermission(access) {
  services.localNetwork.access = access;
  await act(async () => services.system.setForeground(true));
}

beforeEach(() => {
  services = createFakeServices();
  services.linkSession.setRemoteState({ peerCount: 2, bpm: 98 });
});

describe('Settings', () => {
  test('Link is off by default and asks for no permission', async () => {
    await openSettings();
    expect(screen.getByRole('switch', { name: 'Link' })).not.toBeChecked();
    expect(services.localNetwork.requestCount).toBe(0);
  });

  test('Link shows its peers and their tempo', async () => {
    await openSettings();
    await pressControl('switch', 'Link');
    expect(screen.getByText('2 peers at 98 BPM')).toBeOnTheScreen();
  });

  test('audio is shared only once Link audio is on', async () => {
    await openSettings();
    await pressControl('switch', 'Link');
    expect(services.linkSession.isAudioEnabled).toBe(false);
    await pressControl('switch', 'Link audio');
    expect(services.linkSession.isAudioEnabled).toBe(true);
  });

  test('a build without the multicast entitlement says so', async () => {
    services.linkSession.isSupported = false;
    await openSettings();
    expect(screen.getByText('This build can’t find Link peers')).toBeOnTheScreen();
  });

  test('revoking local network access stops Link', async () => {
    await openSettings();
    await pressControl('switch', 'Link');
    await changePermission('denied');
    expect(services.linkSession.isStarted).toBe(false);
  });
});

describe('with local network access denied', () => {
  beforeEach(async () => {
    services.localNetwork.access = 'denied';
    await openSettings();
    await pressControl('switch', 'Link');
  });

  test('Link is disabled with an explanation', () => {
    expect(screen.getByRole('switch', { name: 'Link' })).toBeDisabled();
    expect(screen.getByText('Local network access is off')).toBeOnTheScreen();
  });

  test('a button opens the system settings', async () => {
    await pressButton('Open settings');
    expect(services.system.settingsOpenCount).toBe(1);
  });

  test('Link starts when the user returns with access granted', async () => {
    await changePermission('granted');
    expect(screen.getByText('2 peers at 98 BPM')).toBeOnTheScreen();
  });
});

describe('the transport bar', () => {
  beforeEach(async () => {
    await storeSettings(services, { linkEnabled: true });
    await openModule(buildModule(), services);
  });

  test("shows the session's peer count and tempo", () => {
    act(() => services.linkSession.setRemoteState({ peerCount: 3, bpm: 171 }));
    expect(screen.getByLabelText('Link, 3 peers')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tempo')).toHaveAccessibilityValue({ text: /^171 BPM/ });
  });

  test("has a BPM control that sets the session's tempo", async () => {
    await pressButton('Tempo');
    await pressButton('Increase BPM');
    expect(services.linkSession.getBpm()).toBe(99);
  });

  test("follows a peer's start only once start/stop sync is on", async () => {
    act(() => services.linkSession.setRemotePlaying(true));
    expect(services.audioEngine.isRunning).toBe(false);
    await pressButton('Link, 2 peers');
    await pressControl('switch', 'Start/stop sync');
    act(() => services.linkSession.setRemotePlaying(true));
    expect(services.audioEngine.isRunning).toBe(true);
  });
});
