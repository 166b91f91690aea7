import { createPicture, type SkPicture, useTypeface } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { useStores } from '../../../hooks/useAppStore';
import { usePalette } from '../../../theme/ThemeProvider';
import { FONT_FILES } from '../../../theme/typography';
import type { GridMetrics } from './gridMetrics';
import { GridPainter } from './GridPainter';
import { getGridScene, type GridScene } from './gridScene';

type GridPictures = Record<'cells' | 'gutter' | 'handles', SharedValue<SkPicture>>;

/** Returns an initially empty picture that can be replaced without a React render. */
export function useSharedPicture(): SharedValue<SkPicture> {
  const [emptyPicture] = useState(() => createPicture(() => undefined));
  return useSharedValue(emptyPicture);
}

export function useGridPictures(metrics: GridMetrics): GridPictures {
  const stores = useStores();
  const palette = usePalette();
  const typeface = useTypeface(FONT_FILES.JetBrainsMono_500Medium);
  const cells = useSharedPicture();
  const gutter = useSharedPicture();
  const handles = useSharedPicture();

  useEffect(() => {
    if (!typeface) return;
    const painter = new GridPainter(metrics, palette, typeface);
    let paintedScene: GridScene | undefined;

    function paintScene(): void {
      const scene = getGridScene(stores);
      // Playback reacts to a new module before the editor has fitted `patternIndex` to it.
      if (!scene.pattern || shallow(scene, paintedScene)) return;
      paintedScene = scene;
      cells.set(painter.createCellsPicture(scene));
      gutter.set(painter.createGutterPicture(scene));
      handles.set(painter.createHandlesPicture(scene));
    }

    paintScene();
    const { document, editor, playback, settings } = stores;
    const subscriptions = [document, editor, playback, settings].map((store) =>
      store.subscribe(paintScene),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [stores, metrics, palette, typeface, cells, gutter, handles]);

  return { cells, gutter, handles };
}
