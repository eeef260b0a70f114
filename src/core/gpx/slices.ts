import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { Problem } from '@core/model';

const CHUNK_BYTES = 8192;
/** With no point in sight for this long, a slice ends at any tag. */
const LONGEST_SLICE = { characters: 24_000, tags: 1000 };
/** Of a longer text, such as an embedded photo, only the beginning is kept. */
const LONGEST_TEXT = 12_000;
/** Enough for the start of a comment's or a CDATA section's closing mark. */
const TEXT_TAIL = 2;

const OPAQUE = /<!--[\s\S]*?(-->|$)|<!\[CDATA\[[\s\S]*?(\]\]>|$)/g;
const LANDMARK = /<(?:[\w.-]+:)?(?:trkpt|rtept|wpt|trkseg|trk|rte)[\s/>]/y;
const ROOT_END = /<\/(?:[\w.-]+:)?gpx\s*>/;

export interface Slice {
  xml: string;
  /** How much of the file is read with this slice. */
  share: number;
  hasRootEnd: boolean;
}

/** Blanks comments and CDATA, in which a bracket is not a tag. Positions stay as they are. */
const markupOf = (text: string): string =>
  text.includes('<!')
    ? text.replace(OPAQUE, (section: string, commentEnd?: string, dataEnd?: string) =>
        `<${commentEnd || dataEnd ? '>'.padStart(section.length - 1) : ''}`.padEnd(section.length),
      )
    : text;

/** Where the unfinished tag or text at the end begins. */
const lastBoundary = (markup: string): number =>
  Math.max(markup.lastIndexOf('<'), markup.lastIndexOf('>') + 1);

const isOverlong = (markup: string): boolean =>
  markup.length > LONGEST_SLICE.characters || markup.split('<').length > LONGEST_SLICE.tags;

function lastLandmark(markup: string): number {
  for (let at = markup.lastIndexOf('<'); at > 0; at = markup.lastIndexOf('<', at - 1)) {
    LANDMARK.lastIndex = at;
    if (LANDMARK.test(markup)) return at;
  }
  return 0;
}

/**
 * Cuts a file into pieces that the XML parser reads in a few milliseconds each. A piece begins with a point,
 * segment or track, and may leave elements open or close those of an earlier piece.
 */
export function* slicesOf(bytes: Uint8Array): Generator<Slice> {
  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' }));
  let pending = '';
  for (let offset = CHUNK_BYTES, isLast = false; !isLast; offset += CHUNK_BYTES) {
    isLast = offset >= bytes.length;
    pending += decoder.decode(bytes.subarray(offset - CHUNK_BYTES, offset), { stream: !isLast });
    const markup = markupOf(pending);
    if (markup.includes('<!ENTITY')) throw new Problem('gpx.entities');

    const boundary = lastBoundary(markup);
    const cut = isLast
      ? boundary
      : lastLandmark(markup) || (isOverlong(markup.slice(0, boundary)) ? boundary : 0);
    const xml = pending.slice(0, cut);
    pending =
      pending.length - boundary > LONGEST_TEXT + TEXT_TAIL
        ? pending.slice(cut, boundary + LONGEST_TEXT) + pending.slice(-TEXT_TAIL)
        : pending.slice(cut);
    yield { xml, share: isLast ? 1 : offset / bytes.length, hasRootEnd: ROOT_END.test(markup) };
  }
}
