import PQueue from 'p-queue';

import { distanceBetween } from '@core/geometry';
import { finish } from '@core/job';
import { type Fix, MEDAL, type MedalPlace, type Poi, POI_CATEGORIES } from '@core/model';
import { hasStayedAt, isLingering, tilesAround, withFix } from '@core/places';

import { placeCache, usePlaceCacheRevision } from './placeCache.repository';

/** Takes every fix of one ride, paused or not, and gives the medals that it earns. Never rejects. */
type MedalWatch = (fix: Fix) => Promise<MedalPlace[]>;

interface Surroundings {
  centre: Fix;
  revision: number;
  pois: Poi[];
}

async function surroundingsOf(centre: Fix): Promise<Surroundings> {
  const revision = usePlaceCacheRevision.getState();
  const reachM = 2 * MEDAL.withinM;
  const { pois } = finish(await placeCache.read(tilesAround(centre, reachM), POI_CATEGORIES));
  return { centre, revision, pois: pois.filter((poi) => distanceBetween(centre, poi) <= reachM) };
}

const stillServes = ({ centre, revision }: Surroundings, fix: Fix): boolean =>
  revision === usePlaceCacheRevision.getState() && distanceBetween(centre, fix) <= MEDAL.withinM;

/** `earnedIds` are the medals of a ride that is resumed. */
export function createMedalWatch(earnedIds: readonly string[] = []): MedalWatch {
  const earned = new Set(earnedIds);
  const inTurn = new PQueue({ concurrency: 1 });
  let recent: readonly Fix[] = [];
  let around: Surroundings | undefined;

  async function medalsFor(stay: readonly Fix[], fix: Fix): Promise<MedalPlace[]> {
    if (!around || !stillServes(around, fix)) around = await surroundingsOf(fix);
    const medals: MedalPlace[] = [];
    for (const poi of around.pois) {
      if (earned.has(poi.id) || !hasStayedAt(stay, poi)) continue;
      earned.add(poi.id);
      medals.push({ id: poi.id, category: poi.category, name: poi.name });
    }
    return medals;
  }

  return async (fix) => {
    const stay = (recent = withFix(recent, fix));
    return isLingering(stay) ? inTurn.add(() => medalsFor(stay, fix), { throwOnTimeout: true }) : [];
  };
}
