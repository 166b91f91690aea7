import { screen } from '@testing-library/react-native';

import { buildModule } from '../support/buildModule';
import { openModule } from '../support/library';
import { pressButton } from '../support/renderApp';

test("the editor copies the current pattern's audio to the audio clipboard", async () => {
  const services = await openModule(buildModule({ patterns: [{ 1: '--- -- D00' }] }));
  await pressButton('Share');
  await pressButton('Copy pattern audio');
  await screen.findByText('Copied to the audio clipboard');
  expect(decodeURIComponent(services.audioShare.copiedFileUri)).toMatch('Test song pattern 00.wav');
});
