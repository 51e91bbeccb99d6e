// Draws the app's icon, splash and notification pictures into mobile/assets. Run it after changing the drawing.
import path from "node:path";
import sharp from "sharp";

const ASSETS = path.resolve(import.meta.dirname, "../mobile/assets");

const GROUND = `<linearGradient id="ground" x2="0.35" y2="1">
  <stop stop-color="#7C4DEB"/><stop offset="0.68" stop-color="#3D63F0"/><stop offset="1" stop-color="#00A8F0"/>
</linearGradient>`;

/** A taxi under a village roof, within 100 by 100. Its glass and lamps are holes, so it also works in one colour. */
const emblem = (accent) => `
  <path d="M15 41 50 16 85 41" fill="none" stroke="${accent}" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round"/>
  <rect x="43" y="32.5" width="14" height="6" rx="2" fill="${accent}"/>
  <path fill="#fff" fill-rule="evenodd" d="
    M38 41h24q4.5 0 6 4.2l4 11.3q6 1.5 6 7.5v16q0 3-3 3h-6q-3 0-3-3v-3h-32v3q0 3-3 3h-6q-3 0-3-3v-16
    q0-6 6-7.5l4-11.3q1.5-4.2 6-4.2z
    M38.5 46q-1.5 0-2 1.5l-3 8.5h33l-3-8.5q-.5-1.5-2-1.5z
    M28 66.5a4.2 4.2 0 1 0 8.4 0a4.2 4.2 0 1 0-8.4 0z
    M63.6 66.5a4.2 4.2 0 1 0 8.4 0a4.2 4.2 0 1 0-8.4 0z
    M44 65h12a1.75 1.75 0 0 1 0 3.5h-12a1.75 1.75 0 0 1 0-3.5z"/>`;

const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="url(#ground)"/>`;
const scaled = (share, drawing) => `<g transform="translate(50 50) scale(${share}) translate(-50 -50)">${drawing}</g>`;

const inColour = emblem("#FFD166");
// Android cuts an adaptive icon and its splash picture to a circle in the middle.
const WITHIN_THE_CIRCLE = 0.66;

const PICTURES = {
  icon: { size: 1024, drawing: tile(0) + scaled(0.9, inColour) },
  "icon-background": { size: 432, drawing: tile(0) },
  "icon-foreground": { size: 432, drawing: scaled(WITHIN_THE_CIRCLE, inColour) },
  "icon-monochrome": { size: 432, drawing: scaled(WITHIN_THE_CIRCLE, emblem("#fff")) },
  splash: { size: 1024, drawing: scaled(WITHIN_THE_CIRCLE, tile(24) + scaled(0.9, inColour)) },
  notification: { size: 96, drawing: scaled(1.2, emblem("#fff")) },
  favicon: { size: 48, drawing: tile(22) + inColour }
};

for (const [name, { size, drawing }] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${GROUND}${drawing}</svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (name === "icon" ? picture.removeAlpha() : picture)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSETS, `${name}.png`));
}
