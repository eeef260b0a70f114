/** Phones apply the system's text size themselves. */
export const textScale = 1;
