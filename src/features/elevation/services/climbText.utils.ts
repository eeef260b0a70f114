import type { Climb } from '@core/model';
import type { PaletteColor } from '@shared/design';
import { numberText, t } from '@shared/i18n';

/** Each colour begins at its gradient, in percent. */
export const GRADE_BANDS: readonly { fromPct: number; color: PaletteColor }[] = [
  { fromPct: 0, color: 'gradeEasy' },
  { fromPct: 6, color: 'gradeModerate' },
  { fromPct: 9, color: 'gradeSteep' },
  { fromPct: 12, color: 'gradeSevere' },
];

export const gradeColor = (gradePct: number): PaletteColor =>
  (GRADE_BANDS.filter(({ fromPct }) => Math.round(gradePct) >= fromPct).pop() ?? GRADE_BANDS[0]).color;

export const gradeText = (gradePct: number, digits = 0): string => `${numberText(gradePct, digits)}\u00a0%`;

/** In full, for screen readers. */
export const categoryText = ({ category }: Climb): string =>
  category === 'HC' ? t('elevation.beyondCategory') : t('elevation.category', { category });
