export { isNearDuplicate } from './overlap';
export { cutSpurs } from './spurs';
export { hintAt, type HintedLine } from './hints';
