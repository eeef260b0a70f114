import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width)];
}
