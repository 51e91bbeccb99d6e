import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { CsvError, parse } from "csv-parse";

const SEPARATORS = [",", ";", "\t", "|"];
const MOST_LINES_ABOVE_HEADER = 20;
const LONGEST_ROW_BYTES = 20_000;

const HEADERS = {
  name: "name, place, place name, village, village name, habitation, habitation name, market, market name, नाम, गाँव",
  nameHi: "name hi, name hindi, hindi, hindi name, name in hindi, हिंदी नाम, हिन्दी नाम",
  block: "block, block name, tehsil, taluk, taluka, ब्लॉक, प्रखंड, तहसील",
  district: "district, district name, ज़िला, जिला",
  state: "state, state name, राज्य",
  kind: "kind, type, प्रकार",
  lat: "lat, latitude, latitude (°N), अक्षांश",
  lng: "lng, lon, long, longitude, longitude (°E), देशांतर",
  pin: "pin, pin code, पिन, पिन कोड",
  population: "population, जनसंख्या, आबादी"
};

const foldHeader = (header) =>
  header
    .normalize("NFC")
    .toLowerCase()
    // गाँव is as often written गांव.
    .replaceAll("\u0901", "\u0902")
    .replace(/[^\p{L}\p{M}\d]/gu, "");

function columnsIn(cells) {
  const headers = cells.map(foldHeader);
  const columns = Object.entries(HEADERS).map(([field, spellings]) => {
    const found = spellings.split(",").map((spelling) => headers.indexOf(foldHeader(spelling)));
    return [field, found.find((at) => at >= 0)];
  });
  return Object.fromEntries(columns.filter(([, at]) => at !== undefined));
}

function recordsOf(file, options) {
  const parser = parse({
    bom: true,
    info: true,
    trim: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: LONGEST_ROW_BYTES,
    ...options
  });
  // A failure to read reaches the caller through the parser.
  return pipeline(createReadStream(file), parser, () => {});
}

async function findHeader(file) {
  for (const delimiter of SEPARATORS) {
    const top = recordsOf(file, { delimiter, to_line: MOST_LINES_ABOVE_HEADER + 1, skip_records_with_error: true });
    for await (const { record, info } of top) {
      const columns = columnsIn(record);
      if (("name" in columns || "nameHi" in columns) && "lat" in columns && "lng" in columns) {
        return { delimiter, columns, width: record.length, line: info.lines };
      }
    }
  }
  throw new Error(`${file} has no header row with the columns name, lat and lng. Save it as CSV in UTF-8.`);
}

/** Yields each filled row under the header as `{ line, cells, overflows }`, with `cells` by field name. */
export async function* readPlaceFile(file) {
  const { delimiter, columns, width, line: headerLine } = await findHeader(file);
  const fields = Object.entries(columns);
  try {
    for await (const { record, info } of recordsOf(file, { delimiter })) {
      if (info.lines <= headerLine || !record.some(Boolean)) continue;
      const cells = Object.fromEntries(fields.map(([field, at]) => [field, record[at] ?? ""]));
      yield { line: info.lines, cells, overflows: record.slice(width).some(Boolean) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(`${file} is not valid CSV. Mend it and import it again. ${error.message}`, { cause: error });
  }
}
