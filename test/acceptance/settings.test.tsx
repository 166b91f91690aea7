import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressTab('Settings');
});

test('a theme takes effect at once', async () => {
  await pressControl('radio', 'Paper');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#101216' });
});

test('a setting survives a restart', async () => {
  await pressButton('Keyboard layout');
  await pressControl('radio', 'ProTracker');
  screen.unmount();
  await renderApp(services);
  await pressTab('Settings');
  expect(screen.getByText('ProTracker')).toBeOnTheScreen();
});

test("Android's back button closes the open sheet", async () => {
  await pressButton('Sound');
  await screen.findByText('Stereo width');
  act(() => services.system.pressBackButton());
  expect(screen.queryByText('Stereo width')).toBeNull();
});
