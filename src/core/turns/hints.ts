import type { Line } from '@core/geometry';
import type { Instruction, InstructionType, RoutePoint, Side } from '@core/model';

import { inRidingOrder, stopsAlong } from './landmarks';

/** BRouter's commands. The others, such as "off route" and "beeline", tell a rider nothing. */
const COMMANDS = new Map<number, [InstructionType, Side | null]>([
  [1, ['straight', null]],
  [2, ['left', 'left']],
  [3, ['slight', 'left']],
  [4, ['sharp', 'left']],
  [5, ['right', 'right']],
  [6, ['slight', 'right']],
  [7, ['sharp', 'right']],
  [8, ['keep', 'left']],
  [9, ['keep', 'right']],
  [10, ['uturn', 'left']],
  [11, ['uturn', 'right']],
  [13, ['roundabout', 'right']],
  [14, ['roundabout', 'left']],
  [15, ['uturn', null]],
  [17, ['keep', 'left']],
  [18, ['keep', 'right']],
]);

/** Reads BRouter's voice hints, `[point index, command, roundabout exit, …]`, and adds stops and the arrival. */
export function instructionsFromHints(line: Line, hints: number[][], stops: RoutePoint[]): Instruction[] {
  const turns = hints.flatMap(([index, command, exit]): Instruction[] => {
    const meaning = COMMANDS.get(command);
    const distanceFromStartM: number | undefined = line.alongM[index];
    if (!meaning || distanceFromStartM === undefined) return [];
    const [type, side] = meaning;
    const turn = { index, type, side, street: '', distanceFromStartM };
    return [type === 'roundabout' && exit ? { ...turn, exit: Math.abs(exit) } : turn];
  });
  return inRidingOrder(line, [...turns, ...stopsAlong(line, stops)]);
}
