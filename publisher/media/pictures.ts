import { readFileSync } from "node:fs";
import { extname, resolve } from "node:path";
import { readLimited } from "../files";
import { PublishingError } from "../publishing-error";
import type { PictureRequest } from "./media-request";

const PICTURE_EXTENSIONS = [".jpg", ".jpeg", ".png", ".webp", ".gif", ".avif", ".tif", ".tiff", ".svg"];
const MAX_PICTURE_MEGABYTES = 30;
const MAX_SUGGESTIONS = 5;
export const PICTURE_PIXELS = { thumbnail: 256, word: 384, article: 1200 };
const MAX_ICON_PIXELS = 512;

interface IconSet {
  width: number;
  height: number;
  icons: Record<string, { body: string }>;
  aliases?: Record<string, { parent: string }>;
}

let loadedIcons: IconSet | undefined;

function iconSvg(typedName: string, pixels: number): Buffer {
  const { icons, aliases, width, height } = (loadedIcons ??= JSON.parse(
    readFileSync(require.resolve("@iconify-json/fluent-emoji-flat/icons.json"), "utf8"),
  ) as IconSet);
  const name = typedName.toLowerCase().replace(/[ _]/g, "-");
  const body = icons[aliases?.[name]?.parent ?? name]?.body;
  if (body === undefined) {
    const similar = Object.keys(icons).filter((icon) => name.split("-").some((word) => icon.split("-").includes(word)));
    const hint = similar.length > 0 ? `Try ${similar.slice(0, MAX_SUGGESTIONS).join(", ")}` : "Name an icon";
    throw new PublishingError(`There is no icon "${typedName}". ${hint}, or a file such as photo.jpg.`);
  }
  const size = `width="${pixels}" height="${pixels}" viewBox="0 0 ${width} ${height}"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${body}</svg>`);
}

/** `name` is a file, looked for from `folder`, or else one of the Fluent Emoji icons. */
export function pictureRequest(name: string, folder: string, maxPixels: number): PictureRequest {
  const extension = extname(name).toLowerCase();
  if (extension !== "" && !PICTURE_EXTENSIONS.includes(extension)) {
    throw new PublishingError(`${name} is not a kind of picture that can be read. Use JPEG, PNG, WebP or SVG.`);
  }
  const bytes =
    extension === ""
      ? iconSvg(name, Math.min(maxPixels, MAX_ICON_PIXELS))
      : readLimited(resolve(folder, name), MAX_PICTURE_MEGABYTES);
  return { type: "picture", name, bytes, maxPixels };
}

/** Turns a photograph upright, and leaves out its metadata, such as where it was taken. */
export async function renderPicture({ name, bytes, maxPixels }: PictureRequest): Promise<Buffer> {
  const { default: sharp } = await import("sharp");
  return sharp(bytes)
    .rotate()
    .resize(maxPixels, maxPixels, { fit: "inside", withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer()
    .catch((error: Error) => {
      throw new PublishingError(`${name} cannot be read as a picture: ${error.message}`);
    });
}
