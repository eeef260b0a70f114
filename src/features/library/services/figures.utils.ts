import type { RouteSummary } from '@core/model';
import type { Measures } from '@features/preferences';
import { t } from '@shared/i18n';

export function routeFiguresText(
  { distanceM, gainM, hasElevation }: Pick<RouteSummary, 'distanceM' | 'gainM' | 'hasElevation'>,
  { distance, height }: Measures,
): string {
  const gain = hasElevation ? t('library.gain', { height: height(gainM) }) : t('common.noElevation');
  return `${distance(distanceM)} · ${gain}`;
}
