import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { AudioInputError } from '../../services/audio/AudioInput';

export async function hasMicrophonePermission(): Promise<boolean> {
  return (await getRecordingPermissionsAsync()).granted;
}

/** Shows the system's dialog if the user has not decided yet, and rejects unless granted. */
export async function requestMicrophonePermission(): Promise<void> {
  // On Android even a request without a dialog pauses the activity, which closes the microphone.
  if (await hasMicrophonePermission()) return;
  const { granted, status } = await requestRecordingPermissionsAsync();
  if (!granted) throw new AudioInputError('permissionDenied', `permission status is ${status}`);
}
