import { useState } from 'react';
import { shallow, useShallow } from 'zustand/shallow';

import { getInitialTempo, type Tempo } from '../../core/mod-format/tempo';
import { useAnimationFrames } from '../../hooks/useAnimationFrames';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useIsDocumentPlaying } from '../../hooks/useIsDocumentPlaying';

/** Songs with swing change their speed on every row, faster than anyone can read. */
const UPDATE_INTERVAL_MS = 250;

type TransportValues = Tempo & { elapsedSeconds: number };

/** Returns the audible tempo and time while playing, and otherwise the module's initial tempo. */
export function useTransportValues(): TransportValues {
  const isPlaying = useIsDocumentPlaying();
  const initialTempo = useAppStore(
    'document',
    useShallow(({ module }) => getInitialTempo(module)),
  );
  const sessionBpm = useAppStore('link', (link) => link.sessionBpm);
  const { getAudiblePosition } = useActions('playback');
  const [audibleValues, setAudibleValues] = useState<TransportValues | null>(null);
  if (!isPlaying && audibleValues) setAudibleValues(null);

  function readAudibleValues(): void {
    const position = getAudiblePosition();
    if (!position) return;
    const { bpm, speed } = position;
    const values = { bpm, speed, elapsedSeconds: Math.floor(position.elapsedSeconds) };
    if (!shallow(values, audibleValues)) setAudibleValues(values);
  }

  useAnimationFrames(isPlaying, readAudibleValues, UPDATE_INTERVAL_MS);

  const values = audibleValues ?? { ...initialTempo, elapsedSeconds: 0 };
  return { ...values, bpm: Math.round(sessionBpm ?? values.bpm) };
}
