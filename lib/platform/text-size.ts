/** A phone scales text to the system's setting by itself. */
export const textSize = (points: number): number => points;
