import fs from "node:fs";
import path from "node:path";

export const WEB_ENTRY = { name: "The web entry, with brotli", folder: "web", file: /^entry-.*\.js\.br$/, mostKb: 650 };
export const ANDROID_BYTECODE = { name: "The Android bytecode", folder: "android", file: /\.hbc$/, mostKb: 5200 };

/** Gives a line on the size of a bundle in an Expo export, and throws if it is missing or over its budget. */
export function checkSize(exportFolder, { name, folder, file, mostKb }) {
  const bundles = path.join(exportFolder, "_expo/static/js", folder);
  const found = fs.readdirSync(bundles).find((each) => file.test(each));
  if (!found) throw new Error(`${name} is not in ${bundles}.`);
  const kb = Math.ceil(fs.statSync(path.join(bundles, found)).size / 1000);
  if (kb > mostKb) throw new Error(`${name} is ${kb} kB, over its budget of ${mostKb} kB.`);
  return `${name} is ${kb} kB, of ${mostKb} kB allowed.`;
}
