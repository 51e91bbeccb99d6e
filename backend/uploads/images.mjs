import sharp from "sharp";
import { refusals } from "./refusals.mjs";

const MOST_PIXELS = 50_000_000;
const LARGE_SIDE = 1600;
const SMALL_SIDE = 240;

// sharp also reads SVG, TIFF and more, so other bytes never reach it.
const TAKEN_FORMATS = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const within = (side) => ({ width: side, height: side, fit: "inside", withoutEnlargement: true });

function unreadable() {
  throw refusals.invalid_image({ field: "file" });
}

/** A photo as it is stored: two upright JPEGs with none of the original's metadata, and so no location. */
export async function cleanImage(bytes) {
  if (!TAKEN_FORMATS.test(bytes.toString("hex", 0, 12))) unreadable();
  // Many phone cameras write JPEGs that raise a harmless warning.
  const image = sharp(bytes, { failOn: "error", limitInputPixels: false });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > MOST_PIXELS) throw refusals.image_too_large({ field: "file" });

  const upright = image.autoOrient().resize(within(LARGE_SIDE)).flatten({ background: "white" });
  const large = await upright.jpeg({ quality: 75 }).toBuffer().catch(unreadable);
  const small = await sharp(large).resize(within(SMALL_SIDE)).jpeg({ quality: 65 }).toBuffer();
  return { large, small };
}
