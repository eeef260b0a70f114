import { turnBetween } from '@core/geometry';
import { type Instruction, METRES_PER_FOOT, METRES_PER_MILE, type Units } from '@core/model';
import { numberText, t } from '@shared/i18n';

const NOW_WITHIN_M = 15;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'] as const;
const SIDES = ['ahead', 'right', 'behind', 'left'] as const;
const COMPASS = ['north', 'east', 'south', 'west'] as const;

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

function manoeuvre({ type, side, exit, isBend }: Instruction): string {
  if (isBend && side) return t(`guidance.turn.bend_${side}`);
  if (type === 'slight' || type === 'sharp' || type === 'keep') {
    return t(side ? `guidance.turn.${type}_${side}` : 'guidance.turn.straight');
  }
  if (type !== 'roundabout' || !exit) return t(`guidance.turn.${type}`);
  const nth = ORDINALS.at(exit - 1);
  return nth
    ? t('guidance.turn.exit', { nth: t(`guidance.nth.${nth}`) })
    : t('guidance.turn.exitNumber', { number: exit });
}

function phrase(instruction: Instruction): string {
  const { type, street, isBend } = instruction;
  if (!street || isBend || type === 'arrive' || type === 'uturn') return manoeuvre(instruction);
  if (type === 'stop') return t('guidance.turn.namedStop', { name: street });
  return t('guidance.onto', { turn: manoeuvre(instruction), street });
}

/** "Turn left onto Landstrasse", for the screen and the list of turns. */
export const instructionText = (instruction: Instruction): string => capitalised(phrase(instruction));

/** With its unit spelled out, since voices read "m" as minutes or as a letter. In German, in the dative. */
export function spokenDistance(metres: number, units: Units): string {
  const isMetric = units === 'metric';
  const short = isMetric ? metres : metres / METRES_PER_FOOT;
  const step = short < (isMetric ? 130 : 100) ? 10 : short < 400 && !isMetric ? 25 : 50;
  const rounded = Math.max(10, Math.round(short / step) * step);
  if (rounded < 1000) return t(isMetric ? 'guidance.metres' : 'guidance.feet', { value: rounded });
  const exact = metres / (isMetric ? 1000 : METRES_PER_MILE);
  const long = exact < 10 ? Math.round(exact * 10) / 10 : Math.round(exact);
  if (long === 1) return t(isMetric ? 'guidance.kilometre' : 'guidance.mile');
  const value = Number.isInteger(long) ? String(long) : numberText(long, 1);
  return t(isMetric ? 'guidance.kilometres' : 'guidance.miles', { value });
}

/** Of several turns only the last names its street, which keeps the cue shorter than the way to them. */
export function cueText(turns: readonly Instruction[], inM: number, units: Units): string {
  const named = turns.filter(({ type }) => type !== 'arrive').at(-1);
  const turn = turns
    .map((each) => (each === named ? phrase(each) : manoeuvre(each)))
    .reduce((first, second) => t('guidance.then', { first, second }));
  return capitalised(
    inM < NOW_WITHIN_M
      ? t('guidance.now', { turn })
      : t('guidance.inDistance', { distance: spokenDistance(inM, units), turn }),
  );
}

/** "To your left" where the rider's course is known, else "to the north". */
export function directionText(bearingDeg: number, courseDeg: number | undefined): string {
  const quarter = (Math.round(turnBetween(courseDeg ?? 0, bearingDeg) / 90) + 4) % 4;
  return t(`guidance.direction.${(courseDeg === undefined ? COMPASS : SIDES)[quarter]}`);
}
