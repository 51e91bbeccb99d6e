import { importPlaces } from "./import-places.mjs";

const ROWS_BETWEEN_REPORTS = 10_000;

const figure = (count) => count.toLocaleString("en-IN");

/** `import-places`: prints each skipped row, progress and a summary. Fails when the file has no usable row. */
export async function importPlacesCommand(db, file, { kind, print = console.log } = {}) {
  let reported = 0;
  const { added, known, unusable } = await importPlaces(db, file, {
    kind,
    onSkip: ({ line, problem }) => print(`Skipped line ${line}: ${problem}.`),
    onProgress(counts) {
      const rows = counts.added + counts.known + counts.unusable;
      if (rows - reported < ROWS_BETWEEN_REPORTS) return;
      reported = rows;
      print(`Read ${figure(rows)} rows, added ${figure(counts.added)}…`);
    }
  });
  print(`Added: ${figure(added)}. Already listed: ${figure(known)}. Unusable: ${figure(unusable)}.`);
  if (added + known === 0) throw new Error(`${file} has no usable row.`);
}
