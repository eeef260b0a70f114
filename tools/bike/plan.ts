import { parseArgs } from 'node:util';

import { isOnEarth, toPosition } from '@core/geometry';
import { DEFAULT_SETTINGS, Problem, type Variant } from '@core/model';
import { asRoutePoints, readCoordinates } from '@core/planning';
import { createBRouter } from '@features/routing/services/brouter.service';
import { findVariants, planningFailure } from '@features/routing/services/variants.service';

import type { Command } from './command.types';

const OPTIONS = {
  router: { type: 'string' },
  profile: { type: 'string', default: DEFAULT_SETTINGS.defaultProfile },
  loop: { type: 'string' },
  bearing: { type: 'string', default: '0' },
} as const;

export const plan: Command = async (words) => {
  // A southern latitude starts with a dash, which would read as an option.
  const args = words.map((word) => word.replace(/^-(?=\d)/, ' -'));
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const places = positionals
    .flatMap((word) => word.split(';'))
    .filter((text) => text.trim())
    .map((text) => {
      const position = readCoordinates(text);
      if (!position || !isOnEarth(position))
        throw new Error(`"${text.trim()}" is not a position as LAT,LON.`);
      return { ...position, label: '' };
    });
  const roundTrip = { distanceKm: Number(values.loop), firstBearingDeg: Number(values.bearing) };
  const isLoop = values.loop !== undefined;
  if (!values.router) throw new Error('plan needs --router URL.');
  if (
    isLoop &&
    !(roundTrip.distanceKm > 0 && Number.isFinite(roundTrip.distanceKm + roundTrip.firstBearingDeg))
  ) {
    throw new Error('--loop takes a distance in km, and --bearing a direction in degrees.');
  }
  if (places.length < (isLoop ? 1 : 2)) throw new Problem('routing.tooFewPoints');

  const variants: Variant[] = [];
  const request = { points: asRoutePoints(places), profile: values.profile, ...(isLoop && { roundTrip }) };
  const notice = await findVariants(createBRouter(values.router), request, (variant) =>
    variants.push(variant),
  ).catch((error: unknown) => Promise.reject(new Error(planningFailure(error))));
  const printed = variants.map(({ key, bearingDeg, route }) => ({
    key,
    distanceM: route.distanceM,
    gainM: route.gainM,
    durationS: route.durationS,
    bearingDeg,
    profile: route.profile,
    missingProfile: route.missingProfile,
    line: route.points.map(toPosition),
  }));
  return [{ variants: printed, notice }];
};
