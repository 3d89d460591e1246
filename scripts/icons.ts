// Draws the app's icons and splash pictures into assets/. Run it with `npx tsx scripts/icons.ts`.
import { mkdirSync } from "node:fs";
import sharp from "sharp";
import colors from "@/assets/colors.json";

const LETTER = "אָ";
const FONT_FILE = require.resolve("@expo-google-fonts/noto-serif-hebrew/700Bold/NotoSerifHebrew_700Bold.ttf");

interface Picture {
  side: number;
  /** The letter's height, as a share of the side. */
  share: number;
  ink: string;
  ground?: string;
}

const PICTURES: Record<string, Picture> = {
  icon: { side: 1024, share: 0.62, ink: colors.onPrimary, ground: colors.primary },
  favicon: { side: 96, share: 0.76, ink: colors.onPrimary, ground: colors.primary },
  // Android may crop all but a circle 61% as wide. It tints the same picture for a themed icon.
  "adaptive-icon": { side: 1024, share: 0.42, ink: colors.onPrimary },
  "splash-light": { side: 512, share: 0.7, ink: colors.primary },
  "splash-dark": { side: 512, share: 0.7, ink: colors.primaryOnDark },
};

async function draw(name: string, { side, share, ink, ground }: Picture): Promise<void> {
  const text = `<span foreground="${ink}">${LETTER}</span>`;
  const letter = await sharp({ text: { text, font: "Noto Serif Hebrew Bold 1200", fontfile: FONT_FILE, rgba: true } })
    .trim()
    .resize({ height: Math.round(side * share) })
    .png()
    .toBuffer();
  const picture = await sharp({ create: { width: side, height: side, channels: 4, background: ground ?? "#0000" } })
    .composite([{ input: letter }])
    .png()
    .toBuffer();
  // The App Store refuses an icon that has an alpha channel.
  await (ground === undefined ? sharp(picture) : sharp(picture).removeAlpha())
    .png({ compressionLevel: 9 })
    .toFile(`assets/${name}.png`);
}

mkdirSync("assets", { recursive: true });
void Promise.all(Object.entries(PICTURES).map(([name, picture]) => draw(name, picture)));
