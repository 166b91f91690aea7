import { requestRecordingPermissionsAsync } from 'expo-audio';

import { AudioInputError } from '../../services/audio/AudioInput';

/** Shows the system's dialog if the user has not decided yet, and rejects unless granted. */
export async function requestMicrophonePermission(): Promise<void> {
  const { granted, status } = await requestRecordingPermissionsAsync();
  if (!granted) throw new AudioInputError('permissionDenied', `permission status is ${status}`);
}
