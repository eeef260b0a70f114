import { type X2jOptions, XMLParser } from 'fast-xml-parser';

import { Problem } from '@core/model';

/** One element or text as fast-xml-parser keeps them in order: `{ tag: children, ':@': attributes }`. */
export type XmlNode = Record<string, unknown>;

const MAX_DEPTH = 100;
const OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  ignorePiTags: true,
  jPath: false,
  maxNestedTags: MAX_DEPTH,
  // Cheaper than `removeNSPrefix`, which also splits every attribute's name.
  transformTagName: (tag) => tag.slice(tag.indexOf(':') + 1),
  // Leaves the value as it is, without a look at whether it is a number.
  attributeValueProcessor: () => undefined,
};

const fullParser = new XMLParser({ ...OPTIONS, htmlEntities: true });
// Twice as fast, because it hands over what is inside a point as one text. "*." does not match at the top.
const quickParser = new XMLParser({
  ...OPTIONS,
  processEntities: false,
  stopNodes: ['trkpt', 'rtept', '*.trkpt', '*.rtept'],
});
const INDENTATION = />\s+</g;
/** Comments, CDATA, entities and Garmin's shaping points. */
const NEEDS_FULL_PARSER = ['<!', '&', ':rpt', '<rpt'];

export function parseFully(xml: string): XmlNode[] {
  try {
    return fullParser.parse(xml);
  } catch (cause) {
    const isTooDeep = cause instanceof Error && cause.message.includes('nested tags');
    throw new Problem(isTooDeep ? 'gpx.tooDeep' : 'gpx.damaged', { depth: MAX_DEPTH }, { cause });
  }
}

/** A point in the result holds either its elements or, as its only child, their unparsed text. */
export function parseSlice(xml: string): XmlNode[] {
  if (NEEDS_FULL_PARSER.some((mark) => xml.includes(mark))) return parseFully(xml);
  try {
    return quickParser.parse(xml.replace(INDENTATION, '><'));
  } catch {
    // The slice ends inside a point, or is damaged.
    return parseFully(xml);
  }
}

export const isUnparsed = (children: unknown): children is [{ '#text': string }] =>
  Array.isArray(children) && children.length === 1 && typeof children[0]['#text'] === 'string';

export function tagOf(node: XmlNode): string {
  for (const key in node) if (key !== ':@') return key;
  return '';
}

export function childrenOf(node: XmlNode, tag: string): XmlNode[] {
  const children = node[tag];
  return Array.isArray(children) ? children : [];
}

export const attributesOf = (node: XmlNode): Partial<Record<string, string>> => node[':@'] ?? {};

export const textOf = (nodes: XmlNode[]): string => nodes.map((node) => node['#text'] ?? '').join('');

/** The text of the first element with this tag. */
export function fieldOf(nodes: XmlNode[], tag: string): string | undefined {
  const field = nodes.find((node) => tag in node);
  return field && textOf(childrenOf(field, tag));
}
