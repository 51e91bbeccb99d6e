/** Blanks what could identify a rider or a driver in the books. Amounts, dates and statuses stay. */
export async function erasePaymentData({ db }, userId) {
  for (const party of ["riderId", "driverId"]) {
    const theirs = db.selectFrom("bookings").select("id").where(party, "=", userId);
    await db.updateTable("tolls").set({ proofUrl: null }).where("bookingId", "in", theirs).execute();
    await db.updateTable("paymentAttempts").set({ checkoutUrl: null }).where("paymentId", "in", theirs).execute();
    await db.updateTable("paymentRecords").set({ reason: null }).where("paymentId", "in", theirs).execute();
  }
}
