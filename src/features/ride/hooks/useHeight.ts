import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The height of the view that gets the handler as its `onLayout`. */
export function useHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, (event) => setHeight(Math.round(event.nativeEvent.layout.height))];
}
