/** Only rem follows a browser's text size. React Native's types know just numbers, but its web build passes units on. */
export function textSize(points: number, maxScale?: number): number {
  const size = `${points / 16}rem`;
  return (maxScale === undefined ? size : `min(${size}, ${points * maxScale}px)`) as unknown as number;
}
