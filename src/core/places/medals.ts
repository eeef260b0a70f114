import { distanceBetween } from '@core/geometry';
import { type Fix, type LatLon, MEDAL } from '@core/model';

/** The latest fixes, reaching back just as long as a medal takes. */
export function withFix(recent: readonly Fix[], fix: Fix): readonly Fix[] {
  const isUsable = (fix.accuracyM ?? 0) <= MEDAL.withinM && fix.t > (recent.at(-1)?.t ?? -Infinity);
  if (!isUsable) return recent;
  const fixes = [...recent, fix];
  while (fixes.length > 1 && fix.t - fixes[1].t >= MEDAL.seconds) fixes.shift();
  return fixes;
}

/** False while the rider is under way, when no place needs to be looked at. */
export function isLingering(recent: readonly Fix[]): boolean {
  const [first, last] = [recent[0], recent.at(-1)];
  if (!last) return false;
  return last.t - first.t >= MEDAL.seconds && distanceBetween(first, last) <= 2 * MEDAL.withinM;
}

export const hasStayedAt = (recent: readonly Fix[], place: LatLon): boolean =>
  isLingering(recent) && recent.every((fix) => distanceBetween(fix, place) <= MEDAL.withinM);
