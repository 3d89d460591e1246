import { PALETTES } from "./theme";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const texts = ["text", "quietText", "primaryText", "accentText", "danger", "success"];
const pairs = [
  ...texts.flatMap((text) => ["page", "surface", "dialog"].map((ground) => [text, ground])),
  ["text", "primaryTint"],
  ["quietText", "primaryTint"],
  ["primaryText", "primaryTint"],
  ["onPrimary", "primary"],
  ["onDanger", "danger"],
];

test.each(["light", "dark"])("every %s text colour meets WCAG AA on its ground", (scheme) => {
  const colors = PALETTES[scheme];
  expect(pairs.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
});
