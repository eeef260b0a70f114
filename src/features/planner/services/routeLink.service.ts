import { type LinkPlace, readRouteLink } from '@core/planning';
import { showToast } from '@shared/components';
import { rootNavigation } from '@shared/config';
import { explain } from '@shared/i18n';

import { HERE, placePoint } from './points.utils';
import { beginDraft } from '../store/draftStore';
import type { DraftPoint } from '../types';

function pointOf(place: LinkPlace, index: number): DraftPoint {
  if ('lat' in place) return placePoint(place);
  return index === 0 && !place.query ? HERE : { type: 'open', query: place.query };
}

/** Fills the Planner and opens it, or tells the rider why the link will not do. */
export async function openRouteLink(text: string): Promise<void> {
  try {
    const { places, profile, waypoints } = readRouteLink(text);
    const points = (places.length === 1 ? [{ query: '' }, ...places] : places).map(pointOf);
    beginDraft({ points, profile, waypoints });
    rootNavigation.navigate('Planner', undefined, { pop: true });
  } catch (error) {
    showToast(explain(error), { isError: true });
  }
}
