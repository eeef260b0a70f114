export type StageRange = readonly [first: number, last: number];

/** A first tap picks a stage, a second reaches from it to another, a third starts afresh. */
export function rangeAfterTap(range: StageRange | null, stage: number): StageRange | null {
  if (!range || range[0] !== range[1]) return [stage, stage];
  return range[0] === stage ? null : [Math.min(range[0], stage), Math.max(range[0], stage)];
}
