import { Problem } from '@core/model';

import type { Packer } from './packers';

/** Under 500 kB even at three bytes a character. Android cannot read back a value of 2 MB. */
const LONGEST_CHUNK = 160_000;
const ADLER_MODULUS = 65_521;

/** Adler-32 over the text's code units, to tell a damaged chunk from a different route. */
export function checksumOf(text: string): number {
  let low = 1;
  let high = 0;
  for (let index = 0; index < text.length; index++) {
    low += text.charCodeAt(index);
    high += low;
  }
  return (high % ADLER_MODULUS) * 65_536 + (low % ADLER_MODULUS);
}

/** Packs a list one chunk at a time, so that the caller can write each before the next is made. */
export function* chunksOf<Element>(
  elements: Element[],
  packer: Packer<Element>,
  perChunk = packer.perChunk,
): Generator<string> {
  for (let from = 0; from < elements.length; from += perChunk) {
    const stretch = elements.slice(from, from + perChunk);
    const text = packer.pack(stretch);
    if (text.length <= LONGEST_CHUNK) yield text;
    else if (stretch.length === 1) throw new Problem('storage.writeFailed');
    else yield* chunksOf(stretch, packer, Math.ceil(stretch.length / 4));
  }
}
