/** React Native for Web sets text in pixels, which would ignore the browser's text size. */
export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
