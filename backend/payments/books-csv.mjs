import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { stringify } from "csv-stringify/sync";
import { indiaClock } from "../../rules/india-time.mjs";
import { pageOfBooks } from "./books.mjs";
import { amountDue } from "./store.mjs";

// Other requests wait while a page is turned into text.
const PAGE_SIZE = 100;

const indiaTime = (at) => at && indiaClock(at).format("YYYY-MM-DD HH:mm:ss");
const yesIf = (condition) => (condition ? "yes" : "");
const ofTrip = (field) => (row) => (row.kind === "trip" ? row[field] : null);
// Without +91, which a spreadsheet would take for a formula.
const tenDigits = (field) => (row) => row[field]?.slice(-10);

const COLUMNS = {
  "Opened (India time)": (row) => indiaTime(row.createdAt),
  Booking: "id",
  Receipt: "receiptNo",
  Kind: "kind",
  Status: (row) => (row.settledBy === "waiver" ? "waived" : row.status),
  Method: "method",
  Estimate: ofTrip("fareEstimate"),
  Waiting: ofTrip("waitingCharge"),
  Tolls: ofTrip("tollTotal"),
  "Fare or fee": "charge",
  "Earlier fees": "previousDues",
  "Amount due": amountDue,
  Refunded: "refunded",
  "Paid (India time)": (row) => indiaTime(row.paidAt),
  "Settled by": "settledBy",
  "Processor order": "providerOrderId",
  "Paid twice": (row) => yesIf(row.paidTwiceAt),
  Rider: "riderName",
  "Rider phone": tenDigits("riderPhone"),
  Driver: "driverName",
  "Driver phone": tenDigits("driverPhone"),
  Vehicle: "regNo",
  "Collected by": "collectorName",
  "Owed to driver": (row) => yesIf(row.owedSince),
  From: "pickupText",
  To: "dropText"
};

function cellsOf(row) {
  const cells = Object.values(COLUMNS).map((column) => (typeof column === "string" ? row[column] : column(row)));
  // Some spreadsheets trim a cell before they look for a formula.
  return cells.map((cell) => (typeof cell === "string" ? cell.trim() : cell));
}

// Quoting all text keeps a semicolon or a tab in a name from starting a cell of its own.
const FORMAT = { escape_formulas: true, quoted_string: true, record_delimiter: "windows" };

async function* chunksOf(ctx, filters) {
  // Without the byte order mark, Excel garbles Hindi.
  yield stringify([Object.keys(COLUMNS)], { ...FORMAT, bom: true });
  let cursor;
  do {
    const { rows, next } = await pageOfBooks(ctx, filters, { cursor, size: PAGE_SIZE });
    yield stringify(rows.map(cellsOf), FORMAT);
    cursor = next;
    // SQLite answers without ever leaving the event loop; other requests get their turn here.
    await setImmediate();
  } while (cursor);
}

/** The books as CSV, a page at a time and only as fast as it is read. */
export const booksAsCsv = (ctx, filters) => Readable.from(chunksOf(ctx, filters), { objectMode: false });
