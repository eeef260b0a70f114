import { existsSync, readFileSync } from 'node:fs';

import { sharedPath } from '../sharedPath';
import type { Service, ServiceReply } from './service.types';

function worldFile(path: string): ServiceReply {
  const file = sharedPath(`world/${path}`);
  return { type: 'application/x-protobuf', body: existsSync(file) ? readFileSync(file) : '' };
}

/**
 * OpenFreeMap in the week of one build: the style names a TileJSON, which names that build's tiles. Tiles are
 * served under any build's name, and a missing one is empty.
 */
export const tilesOfBuild =
  (build: string): Service =>
  ({ origin, url }) => {
    const root = `${origin}/tiles`;
    const path = decodeURIComponent(url.pathname).replace('/tiles/', '');
    if (path === 'styles/liberty') {
      const style = JSON.parse(readFileSync(sharedPath('world/style.json'), 'utf8')) as object;
      const sources = { openmaptiles: { type: 'vector', url: `${root}/planet` } };
      return { body: JSON.stringify({ ...style, sources, glyphs: `${root}/fonts/{fontstack}/{range}.pbf` }) };
    }
    if (/^planet(\/\w+)?$/.test(path)) {
      const tileJson = { tilejson: '3.0.0', tiles: [`${root}/planet/${build}/{z}/{x}/{y}.pbf`], maxzoom: 14 };
      return { body: JSON.stringify(tileJson) };
    }
    const tile = /^planet\/\w+\/(\d+\/\d+\/\d+\.pbf)$/.exec(path);
    if (tile) return worldFile(`tiles/${tile[1]}`);
    return /^fonts\/[\w ]+\/\d+-\d+\.pbf$/.test(path) ? worldFile(path) : { status: 404, body: '' };
  };

export const tiles = tilesOfBuild('20260329_001001_pt');
