import { useCallback, useEffect } from 'react';

import { useActions, useAppStore } from '../../hooks/useAppStore';
import type { PreviewRequest } from '../../store/playback/PlaybackState';

type Preview = {
  isPlaying: boolean;
  startPreview: (request: PreviewRequest) => void;
  stopPreview: () => void;
};

/** One preview voice. A looped sample never ends, so the voice stops when its owner unmounts. */
export function usePreview(previewId: string): Preview {
  const { startPreview, stopPreview: stopPreviewById } = useActions('playback');
  const isPlaying = useAppStore('playback', ({ previewIds }) => previewIds.includes(previewId));
  const stopPreview = useCallback(() => stopPreviewById(previewId), [stopPreviewById, previewId]);
  useEffect(() => stopPreview, [stopPreview]);
  return { isPlaying, startPreview: (request) => startPreview(previewId, request), stopPreview };
}
