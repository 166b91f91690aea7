import { createNanoEvents } from 'nanoevents';
import { Platform } from 'react-native';

import { audioEngineModule } from '../../../modules/audio-engine';
import {
  type AudioEngine,
  type AudioEngineEvents,
  type AudioStreamName,
  PROGRESS_INTERVAL_MS,
} from '../../services/audio/AudioEngine';

const STREAM_INDEX_BY_NAME: Record<AudioStreamName, number> = { song: 0, preview: 1 };

export function createDeviceAudioEngine(): AudioEngine {
  const events = createNanoEvents<AudioEngineEvents>();
  // A progress event that was queued before `stop` arrives after it.
  let isRunning = false;

  audioEngineModule.addListener('onOutputProgress', () => {
    if (isRunning) events.emit('progress');
  });
  audioEngineModule.addListener('onOutputInterruption', () => events.emit('interruption'));
  audioEngineModule.addListener('onOutputRouteChange', ({ route }) =>
    events.emit('routeChange', route),
  );

  return {
    start() {
      const sampleRate = audioEngineModule.startOutput(PROGRESS_INTERVAL_MS);
      isRunning = true;
      return sampleRate;
    },
    stop() {
      isRunning = false;
      audioEngineModule.stopOutput();
    },
    writeFrames: (streamName, startFrameIndex, left, right) =>
      audioEngineModule.writeFrames(STREAM_INDEX_BY_NAME[streamName], startFrameIndex, left, right),
    getClock: () => audioEngineModule.getClock(),
    getTimeMs: () => audioEngineModule.getTimeMs(),
    getOutputVolume: () => audioEngineModule.getOutputVolume(),
    getOutputRoute: () => audioEngineModule.getOutputRoute(),
    setSessionMode: (mode) => audioEngineModule.setSessionMode(mode),
    setBackgroundPlayback(isEnabled) {
      // On iOS a running engine is enough.
      if (Platform.OS === 'android') audioEngineModule.setPlaybackServiceEnabled(isEnabled);
    },
    addListener: (eventName, listener) => events.on(eventName, listener),
  };
}
