const INSTANT_BOOKING_PATIENCE_MS = 10 * 60_000;
const CORRECTABLE_BY_DRIVER = ["wrong_start_code", "start_code_locked"];

const iso = (ms) => new Date(ms).toISOString();
const post = (bookingId, step, data) => ({ method: "post", url: `/bookings/${bookingId}/${step}`, data });

// The server may be a step ahead of the queue, or may have cancelled the trip: an overlay only ever moves on from `from`.
const moveOn = (from, change) => (booking, action) =>
  from.includes(booking.status) ? { ...booking, ...change(action, booking) } : booking;

export const rideActions = {
  book: {
    request: ({ shown, ...data }) => ({ method: "post", url: "/bookings", data }),
    onRefusal: "hold",
    isOverdue: (action, now) =>
      !action.payload.scheduledAt && now - (action.confirmedAt ?? action.createdAt) > INSTANT_BOOKING_PATIENCE_MS,
    async lookUp(action, send) {
      const { items } = await send({ method: "get", url: "/bookings" });
      return items.find((booking) => booking.clientRequestId === action.id);
    }
  },

  cancel: {
    request: ({ bookingId, reason }) => post(bookingId, "cancel", { reason }),
    undoes: true,
    // A driver hears of the strike, or the suspension, at once.
    reads: ({ by }) => (by === "driver" ? ["/notifications"] : []),
    overBooking: moveOn(["waiting", "unconfirmed", "requested", "searching", "assigned", "arrived"], ({ payload }) => ({
      status: "cancelled",
      cancelledBy: payload.by,
      cancelCause: payload.by
    }))
  },

  arrive: {
    request: ({ bookingId, position }) => post(bookingId, "arrive", position),
    onRefusal: "report",
    overBooking: moveOn(["assigned"], () => ({ status: "arrived" }))
  },

  start: {
    request: ({ bookingId, startCode }, { ageMs }) => post(bookingId, "start", { startCode, ageMs }),
    onRefusal: ({ code }) => (CORRECTABLE_BY_DRIVER.includes(code) ? "hold" : "report"),
    overBooking: moveOn(["arrived"], ({ createdAt }) => ({ status: "in_progress", startedAt: iso(createdAt) }))
  },

  end: {
    request: ({ bookingId, position }) => post(bookingId, "end", position),
    onRefusal: "report",
    overBooking: moveOn(["in_progress"], ({ createdAt }) => ({ status: "completed", endedAt: iso(createdAt) }))
  },

  noShow: {
    request: ({ bookingId }) => post(bookingId, "rider-no-show"),
    overBooking: moveOn(["arrived"], () => ({
      status: "cancelled",
      cancelledBy: "system",
      cancelCause: "rider_no_show"
    }))
  },

  report: {
    request: ({ bookingId, code, steps }, { photoUrls }) =>
      post(bookingId, "report", {
        reason: code,
        steps: JSON.stringify(
          steps.map(({ createdAt, ...step }, at) => ({ ...step, at: iso(createdAt), photoUrl: photoUrls[at] }))
        )
      }),
    onRefusal: "hold"
  },

  upload: {}
};
