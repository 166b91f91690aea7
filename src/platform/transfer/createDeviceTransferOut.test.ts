import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { FakeFileExchange } from '../../../dev/fakes/FakeFileExchange';
import { createDeviceTransferOut } from './createDeviceTransferOut';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

/** `outcome` resolves to `done` or to the code of the error. */
async function startTransfer(platform = 'ios') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const player = {
    addListener: jest.fn(() => ({ remove() {} })),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  const transferOut = createDeviceTransferOut(new FakeFileExchange());
  const onSendProgress = jest.fn();
  const outcome = transferOut.send({ items: [], onRenderProgress() {}, onSendProgress }).then(
    () => 'done',
    (error) => error.code,
  );
  await jest.advanceTimersByTimeAsync(0);
  const [[, emitStatus]] = player.addListener.mock.calls;
  return { player, transferOut, onSendProgress, outcome, emitStatus };
}

test('the signal file plays without pitch correction and leaves the audio session active', async () => {
  const { player } = await startTransfer();
  expect(createAudioPlayer).toHaveBeenCalledWith(
    { uri: expect.stringMatching(/\.wav$/) },
    expect.objectContaining({ keepAudioSessionActive: true }),
  );
  expect(player.shouldCorrectPitch).toBe(false);
  expect(player.play).toHaveBeenCalled();
});

test.each([
  ['android', 1],
  ['ios', 0],
])('on %s the audio mode is set %i times', async (platform, callCount) => {
  await startTransfer(platform);
  expect(setAudioModeAsync).toHaveBeenCalledTimes(callCount);
});

test('progress is the play position', async () => {
  const { emitStatus, onSendProgress } = await startTransfer();
  emitStatus({ currentTime: 1, duration: 4 });
  expect(onSendProgress).toHaveBeenLastCalledWith(0.25);
});

test('the end of the file resolves the job and releases the player', async () => {
  const { emitStatus, outcome, player } = await startTransfer();
  emitStatus({ didJustFinish: true });
  expect(await outcome).toBe('done');
  expect(player.release).toHaveBeenCalled();
});

test('cancel pauses the player synchronously', async () => {
  const { transferOut, outcome, player } = await startTransfer();
  transferOut.cancel();
  expect(player.pause).toHaveBeenCalled();
  expect(await outcome).toBe('cancelled');
});

test('a player error fails the job', async () => {
  const { emitStatus, outcome } = await startTransfer();
  emitStatus({ error: 'decoder failed' });
  expect(await outcome).toBe('playbackFailed');
});

test('a player that stops advancing fails the job', async () => {
  const { outcome } = await startTransfer();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await outcome).toBe('playbackFailed');
});
