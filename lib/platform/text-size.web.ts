/** Only rem follows a browser's text size. React Native's types know just numbers, but its web build passes units on. */
export const textSize = (points: number): number => `${points / 16}rem` as unknown as number;
