// Prints how well cues and street names agree with the test world in ../shared: `npm run accuracy`.
import { type CueTrial, scoreCues, scoreNames } from './accuracy';
import { readRecordings } from './recordings';

const TRIALS: [string, CueTrial['drift']][] = [
  ['exact line', undefined],
  ['3 m of drift over 200 m', { errorM: 3, memoryM: 200 }],
  ['3 m of drift over 50 m', { errorM: 3, memoryM: 50 }],
  ['3 m of drift over 20 m', { errorM: 3, memoryM: 20 }],
];

const percent = (share: number): string => `${(100 * share).toFixed(1)} %`;

async function main(): Promise<void> {
  const recordings = readRecordings();
  const { turns, named, wrong } = await scoreNames(recordings);
  console.log(`${recordings.length} routes with ${turns} turns from the router`);
  console.log(`  named turns named ${percent(named)}, turns named wrongly ${percent(wrong)}`);
  for (const hasTiles of [true, false]) {
    console.log(`Their bare lines, ${hasTiles ? 'with' : 'without'} tiles`);
    for (const [name, drift] of TRIALS) {
      const score = await scoreCues(recordings, { hasTiles, drift });
      const names = hasTiles
        ? `, named ${percent(score.named)}, misnamed ${percent(score.misnamed)}, roundabout exits ${percent(score.sameExit)}`
        : '';
      console.log(
        `  ${name.padEnd(24)} ${score.cues} cues, at a hint ${percent(score.right)}, full turns cued ${percent(score.cued)}${names}`,
      );
    }
  }
}

void main();
