import { darkMapColors, lightMapColors, type MapColors, useIsDark } from '@shared/design';

export const useMapColors = (): MapColors => (useIsDark() ? darkMapColors : lightMapColors);
