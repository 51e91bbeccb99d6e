const post = (url, data) => ({ method: "post", url, data });

export const tollsPath = (bookingId) => `/bookings/${bookingId}/tolls`;

// `change` numbers a trip's toll changes as the server does, which tells whether the booking already counts this one.
const overTolls =
  (sign) =>
  (booking, { payload: { amount, change } }) =>
    (booking.tollChanges ?? 0) >= change
      ? booking
      : { ...booking, tollTotal: (booking.tollTotal ?? 0) + sign * amount, tollChanges: change };

/** The cache is handed in, so that the queue's tests can run these in Node against the real server. */
export const paymentActionsWith = ({ keepTollChange, storePayment }) => ({
  toll: {
    request: ({ bookingId, tollId, amount }, { photoUrls }) =>
      post(tollsPath(bookingId), { tollId, amount, proofUrl: photoUrls.proof }),
    onRefusal: "report",
    overBooking: overTolls(1),
    onSent: (_, payload) => keepTollChange("toll", payload)
  },

  removeToll: {
    request: ({ bookingId, tollId }) => post(`${tollsPath(bookingId)}/${tollId}/remove`),
    onRefusal: "report",
    overBooking: overTolls(-1),
    onSent: (_, payload) => keepTollChange("removeToll", payload)
  },

  // A payment has its booking's id. Only the server calls it paid, so the overlay says no more than `collected`.
  collect: {
    request: ({ bookingId, method, amount }) => post(`/payments/${bookingId}/confirm`, { method, amount }),
    onRefusal: "report",
    overBooking: (booking, { payload: { amount } }) => ({ ...booking, collected: amount }),
    onSent: storePayment
  },

  notPaid: {
    request: ({ bookingId }) => post(`/payments/${bookingId}/not-paid`),
    onRefusal: "report",
    overBooking: (booking) => ({ ...booking, reportedUnpaid: true }),
    onSent: storePayment
  },

  // The sum on screen changes only when the server has the answer, as the driver's does.
  fareAnswer: {
    request: ({ bookingId, approved, amount }) => post(`/bookings/${bookingId}/fare-approval`, { approved, amount }),
    overBooking: (booking, { payload }) => ({ ...booking, fareAnswered: payload.amount })
  },

  payCash: {
    request: ({ bookingId }) => post("/payments", { bookingId, method: "cash" }),
    overBooking: (booking) =>
      booking.payment?.status === "pending"
        ? { ...booking, payment: { ...booking.payment, method: "cash", attempt: undefined } }
        : booking,
    onSent: storePayment
  }
});
