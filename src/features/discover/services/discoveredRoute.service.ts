import { type Course, coursesOf } from '@core/discover';
import type { Path, Route } from '@core/model';
import { assembleRoute, type RouteDraft } from '@core/route';
import { usePreferences } from '@features/preferences';
import { port } from '@shared/ports';
import { newStamp, runInSlices } from '@shared/utils';

export interface OpenedRoute {
  outward: Course;
  back: Course;
  leftOutM: number;
  /** The whole route without cues, for the map. */
  outline: Route;
}

const draftOf = (name: string, { points, gaps }: Path): RouteDraft => ({
  ...newStamp(),
  name,
  source: 'discovered',
  profile: usePreferences.getState().defaultProfile,
  points,
  gaps,
});

export async function openCycleRoute(id: number, signal?: AbortSignal): Promise<OpenedRoute> {
  const courses = await runInSlices(coursesOf(await port('cycleRoutes').ways(id, signal)), { signal });
  const draft = { ...draftOf('', courses.outward.line), instructions: [] };
  return { ...courses, outline: await runInSlices(assembleRoute(draft), { signal }) };
}

/** Its cues come from its shape, as for a GPX. */
export const routeToFollow = (name: string, path: Path): Promise<Route> =>
  runInSlices(assembleRoute(draftOf(name, path)));
