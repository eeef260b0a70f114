/** Browsers send their own agent and a Referer. */
export const userAgentHeader: Record<string, string> = {};
