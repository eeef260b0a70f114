/** The translations add `code` here, so a problem without a message does not compile. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ProblemRegistry {}

export type ProblemCode = ProblemRegistry extends { code: infer Code extends string } ? Code : string;

/** A failure that riders are told about. Its code is the key of its message. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: Record<string, string | number> = {},
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
