import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export type Size = { width: number; height: number };

/** Returns a view's size, 0 by 0 before the first layout, and the `onLayout` that measures it. */
export function useElementSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden screen measures 0; keeping the last size avoids a redraw when it returns.
    if (width === 0) return;
    // A view that only moved or reappeared keeps its size object, and so its recorded drawing.
    setSize((last) => (last.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, handleLayout];
}
