import { existsSync, readFileSync } from 'node:fs';

import { sharedPath } from '../sharedPath';
import type { Service } from './service.types';

export const tiles: Service = ({ origin, url }) => {
  const path = decodeURIComponent(url.pathname).replace('/tiles/', '');
  if (path === 'styles/liberty') {
    const style = readFileSync(sharedPath('world/style.json'), 'utf8');
    return { body: style.replaceAll('http://localhost:8080', `${origin}/tiles`) };
  }
  const file = sharedPath(`world/${path}`);
  return { type: 'application/x-protobuf', body: existsSync(file) ? readFileSync(file) : '' };
};
