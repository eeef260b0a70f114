// Writes assets/demo from the test world in ../shared: `npm run demo`.
import { writeFileSync } from 'node:fs';

import { lineOf } from '@core/geometry';
import { instructionsFromHints } from '@core/turns';
import { readRecordings } from '@tools/cues/recordings';

import { backdropAround } from './backdrop';

/** Through Eschen and Nendeln in Liechtenstein. The first hint is the roundabout's, past its slip road. */
const STRETCH = { recording: 'loop-enginemode4', firstPoint: 184, firstHint: 188, lastPoint: 317 };

const CREDIT = '© OpenStreetMap contributors, Open Database License 1.0. Heights: NASA SRTM.';

const write = (name: string, content: object): void =>
  writeFileSync(`assets/demo/${name}.json`, `${JSON.stringify({ credit: CREDIT, ...content })}\n`);

const recording = readRecordings().find(({ id }) => id === STRETCH.recording);
if (!recording) throw new Error(`../shared/world lacks ${STRETCH.recording}`);

const { firstPoint, firstHint, lastPoint } = STRETCH;
const line = lineOf({ points: recording.points.slice(firstPoint, lastPoint + 1), gaps: [] });
const hints = recording.hints
  .filter(([index]) => index >= firstHint && index < lastPoint)
  .map(([index, ...rest]) => [index - firstPoint, ...rest]);
const instructions = instructionsFromHints(line, hints, []).map((instruction) => ({
  ...instruction,
  street: recording.trueTurns.find(({ index }) => index - firstPoint === instruction.index)?.street ?? '',
}));

write('route', { points: line.points, instructions });
write('backdrop', backdropAround(line));
