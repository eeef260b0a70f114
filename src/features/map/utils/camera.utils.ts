import { RADIANS_PER_DEG, tileCorner, toPosition } from '@core/geometry';
import type { Bounds } from '@core/model';

import type { CameraMove, Insets, MapCamera } from '../types';

const WORLD_DP = 512;
const FIT = { marginDp: 38, maxZoom: 16 };
const FOLLOW = { zoom: 16, shareFromTop: 0.72 };
const MOVE_MS = 500;
/** However much covers the map, this share of its width and height is kept to aim at. */
const MIN_FREE_SHARE = 0.2;

export interface Size {
  width: number;
  height: number;
}

const CONTINENT = { center: [10, 49] as [number, number], zoom: 3 };
const TOWN_ZOOM = 14;

/** Where a map opens that is to make this move. */
export const openingOf = (move: CameraMove | null): Partial<CameraMove> & typeof CONTINENT =>
  move
    ? { center: move.center, zoom: move.zoom ?? TOWN_ZOOM, bearing: move.bearing, padding: move.padding }
    : CONTINENT;

function leavingRoom({ top, right, bottom, left }: Insets, { width, height }: Size): Insets {
  const across = Math.min(1, (width * (1 - MIN_FREE_SHARE)) / (left + right || 1));
  const down = Math.min(1, (height * (1 - MIN_FREE_SHARE)) / (top + bottom || 1));
  return { top: top * down, right: right * across, bottom: bottom * down, left: left * across };
}

const southShare = (lat: number): number =>
  0.5 - Math.asinh(Math.tan(Math.max(-85, Math.min(85, lat)) * RADIANS_PER_DEG)) / (2 * Math.PI);

/** Worked out here because the two map libraries differ on padding, and the phone's has no closest zoom. */
function fitting([west, south, east, north]: Bounds, free: Size): Pick<CameraMove, 'center' | 'zoom'> {
  const zoomFor = (dp: number, share: number): number =>
    Math.log2(Math.max(dp / 2, dp - 2 * FIT.marginDp) / (WORLD_DP * share));
  const zoom = Math.min(
    FIT.maxZoom,
    zoomFor(free.width, (east - west) / 360),
    zoomFor(free.height, southShare(south) - southShare(north)),
  );
  const { lat } = tileCorner({ z: 0, x: 0, y: (southShare(south) + southShare(north)) / 2 });
  return { center: [(west + east) / 2, lat], zoom: Math.max(0, zoom) };
}

export function moveFor(camera: MapCamera, covered: Insets, size: Size): CameraMove {
  const padding = leavingRoom(covered, size);
  const free = {
    width: size.width - padding.left - padding.right,
    height: size.height - padding.top - padding.bottom,
  };
  const northUp = { bearing: 0, padding, duration: MOVE_MS, isLinear: false };
  switch (camera.kind) {
    case 'fit':
      return { ...northUp, ...fitting(camera.bounds, free) };
    case 'centre':
      return { ...northUp, center: toPosition(camera.center), ...(camera.zoom && { zoom: camera.zoom }) };
    case 'follow':
      return {
        center: toPosition(camera.center),
        zoom: camera.zoom ?? FOLLOW.zoom,
        bearing: camera.bearingDeg,
        padding: { ...padding, top: padding.top + free.height * (2 * FOLLOW.shareFromTop - 1) },
        duration: camera.glideMs,
        isLinear: true,
      };
  }
}
