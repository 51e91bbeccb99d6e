const TABLES = ["bookings", "bookingEvents", "payments", "paymentRecords", "paymentTotals", "applications", "drivers"];

const where = (rows, column, value) => rows.filter((row) => row[column] === value);

export async function readRecords(db) {
  const records = { uploads: await db.selectFrom("uploads").select(["id", "userId"]).execute() };
  for (const table of TABLES) records[table] = await db.selectFrom(table).selectAll().execute();
  return records;
}

function* auditBookings({ bookings, bookingEvents }, told) {
  const byId = new Map(bookings.map((booking) => [booking.id, booking]));
  for (const [id, { fareEstimate }] of told.bookings) {
    if (byId.get(id)?.fareEstimate !== fareEstimate) yield `booking ${id} is lost`;
  }
  for (const id of told.cancellations) {
    if (byId.get(id)?.status !== "cancelled") yield `the cancellation of ${id} is lost`;
  }
  for (const { bookingId, driverId } of told.assignments) {
    if (byId.get(bookingId)?.driverId !== driverId) yield `booking ${bookingId} had two drivers`;
  }
  for (const { id, status, driverId, assignedAt, endedAt } of bookings) {
    if (!told.bookings.has(id)) yield `booking ${id} is a double`;
    if (!["completed", "cancelled", "no_driver"].includes(status)) yield `booking ${id} hangs at ${status}`;
    const steps = where(bookingEvents, "bookingId", id).map(({ kind }) => kind);
    if (new Set(steps).size < steps.length) yield `booking ${id} took a step twice: ${steps}`;
    const overlaps = (other) => other.id !== id && other.endedAt > assignedAt && other.assignedAt < endedAt;
    if (driverId && where(bookings, "driverId", driverId).some(overlaps)) yield `driver ${driverId} had two trips`;
  }
}

function* auditPayments({ bookings, payments, paymentRecords, paymentTotals }, told) {
  for (const { id, amount } of told.payments) {
    const [payment] = where(payments, "id", id);
    if (payment?.status !== "paid" || payment.charge + payment.previousDues !== amount) yield `payment ${id} is lost`;
    const confirmations = where(where(paymentRecords, "paymentId", id), "kind", "confirmed");
    if (confirmations.length !== 1) yield `payment ${id} was confirmed ${confirmations.length} times`;
  }
  const trips = where(bookings, "status", "completed").length;
  if (trips !== told.payments.length) yield `${trips} trips have ${told.payments.length} payments`;
  const receipts = payments.map(({ receiptNo }) => receiptNo).filter(Boolean);
  if (receipts.sort((a, b) => a - b).some((number, index) => number !== index + 1)) yield "receipts skip or repeat";
  const sum = (rows) => where(rows, "status", "paid").reduce((total, { charge }) => total + charge, 0);
  if (sum(paymentTotals) !== sum(payments)) yield "the day's totals differ from the payments";
}

function* auditDocuments({ applications, drivers, uploads }, told) {
  for (const { driverId, photos } of told.applications) {
    const versions = where(applications, "driverId", driverId).length;
    if (versions !== 1) yield `driver ${driverId} has ${versions} applications`;
    if (where(drivers, "userId", driverId)[0]?.status !== "approved") yield `the approval of ${driverId} is lost`;
    const stored = where(uploads, "userId", driverId).map(({ id }) => `/uploads/${id}`);
    if (String(stored.sort()) !== String(photos.toSorted())) yield `the photos of ${driverId} are lost or doubled`;
  }
}

/** Every way in which the database's records differ from what people were told. */
export const audit = (records, told) =>
  [auditBookings, auditPayments, auditDocuments].flatMap((check) => [...check(records, told)]);
