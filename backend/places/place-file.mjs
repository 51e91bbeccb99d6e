import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { CsvError, parse } from "csv-parse";

const SEPARATORS = [",", ";", "\t", "|"];
const MOST_LINES_ABOVE_HEADER = 20;
const LONGEST_ROW_BYTES = 20_000;

// Compared after `foldHeader`, so "village" also stands for "Name of the Village".
const HEADERS = {
  name: "name, english, place, village, village english, habitation, market, नाम, गाँव, ग्राम",
  nameHi: "hi, hindi, village hindi, village local, हिंदी, नाम",
  block: "block, tehsil, tahsil, taluk, taluka, sub-district, ब्लॉक, प्रखंड, विकास खंड, तहसील",
  district: "district, distt, ज़िला, जिला, ज़िले, जिले, जनपद",
  state: "state, राज्य",
  kind: "kind, type, प्रकार",
  lat: "lat, latitude, latitude (°N), अक्षांश",
  lng: "lng, lon, long, longitude, longitude (°E), देशांतर",
  pin: "pin, pin code, पिन, पिन कोड",
  population: "population, जनसंख्या, आबादी"
};
const FILLER_WORDS = ["name", "of", "the", "in", "नाम", "का", "में"];

// What people and spreadsheets put in a cell that has no value. "Nan" is left out: it is also a village's name.
const NO_VALUE = /^([-–—]+|n[./]?a\.?|nil|null|#n\/a|#[\w/]+[!?])$/i;

function foldHeader(header) {
  const words = header
    .normalize("NFC")
    .replace(/(?<=[a-z])(?=name)|(?<=name)(?=[a-z])/gi, " ")
    .toLowerCase()
    // गाँव is as often written गांव, and खंड as खण्ड.
    .replace(/\u0901|[नण]\u094d/g, "\u0902")
    .split(/[^\p{L}\p{M}\d]+/u);
  return words.filter((word) => !FILLER_WORDS.includes(word)).join("") || words.join("");
}

function columnsIn(cells) {
  const headers = cells.map(foldHeader);
  const columns = {};
  for (const [field, spellings] of Object.entries(HEADERS)) {
    const found = spellings.split(",").map((spelling) => headers.indexOf(foldHeader(spelling)));
    // नाम is the name where it stands alone, and the Hindi name beside an English one.
    const free = found.find((at) => at >= 0 && at !== columns.name);
    if (free !== undefined) columns[field] = free;
  }
  return columns;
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
      const cells = Object.fromEntries(fields.map(([field, at]) => [field, (record[at] ?? "").replace(NO_VALUE, "")]));
      yield { line: info.lines, cells, overflows: record.slice(width).some(Boolean) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(`${file} is not valid CSV. Mend it and import it again. ${error.message}`, { cause: error });
  }
}
