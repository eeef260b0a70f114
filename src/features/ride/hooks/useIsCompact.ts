import { useWindowDimensions } from 'react-native';

/** A small phone, where the riding cards must leave room for the map. */
export function useIsCompact(): boolean {
  const { width, height } = useWindowDimensions();
  return width < 360 || height < 700;
}
