import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../lib/photoGeometry/types';

/** Returns a view's size, which is null until it has an area, and the view's `onLayout` handler. */
export function useViewSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
  ];
}
