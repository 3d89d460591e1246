/** A phone scales text to the system's setting by itself, up to the text's `maxFontSizeMultiplier`. */
export const textSize: (points: number, maxScale?: number) => number = (points) => points;
