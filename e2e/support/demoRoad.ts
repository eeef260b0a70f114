import { readFileSync } from 'node:fs';

import { lineOf } from '@core/geometry';

const { points } = JSON.parse(readFileSync('assets/demo/route.json', 'utf8'));

export const demoRoad = lineOf({ points, gaps: [] });
