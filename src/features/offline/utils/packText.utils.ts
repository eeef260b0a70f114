import { METRES_PER_MILE, OFFLINE_PACK, type Units } from '@core/model';
import { bytesOf, type OfflinePack, reachOf } from '@core/offline';
import { megabytesText, numberText, t } from '@shared/i18n';

export const limitText = (): string => megabytesText(OFFLINE_PACK.maxBytes);

/** "km 84 of 112". It rounds down, and never names the end before the end is reached. */
export function markText(atM: number, lengthM: number, units: Units): string {
  const unitM = units === 'metric' ? 1000 : METRES_PER_MILE;
  const total = Math.max(1, Math.round(lengthM / unitM));
  const at = atM >= lengthM ? total : Math.min(total - 1, Math.floor(atM / unitM));
  return t(`offline.mark.${units}`, { at: numberText(at), total: numberText(total) });
}

export const progressOf = (pack: OfflinePack): number => pack.underway?.atM ?? reachOf(pack);

export const reachText = (pack: OfflinePack, units: Units): string =>
  reachOf(pack) > 0
    ? t('offline.reach', { mark: markText(reachOf(pack), pack.lengthM, units) })
    : t('offline.noReach');

export const isPaused = ({ cause }: OfflinePack): boolean => cause === 'cancelled' || cause === 'interrupted';

export function statusText(pack: OfflinePack, units: Units): string {
  const size = megabytesText(bytesOf(pack));
  switch (pack.status) {
    case 'queued':
      return t('offline.queued');
    case 'downloading':
      return t('offline.downloading', { mark: markText(progressOf(pack), pack.lengthM, units), size });
    case 'done':
      return t(pack.hasStreetNames ? 'offline.ready' : 'offline.readyWithoutNames', { size });
    case 'failed':
      return `${reachText(pack, units)} · ${t(`offline.cause.${pack.cause ?? 'interrupted'}`, { limit: limitText() })}`;
  }
}
