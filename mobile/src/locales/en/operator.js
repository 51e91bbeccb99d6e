export const operator = {
  bookings: {
    views: {
      unassigned: {
        label: "Unassigned",
        subtitle: "Advance bookings, soonest first",
        empty: "No booking is waiting for a driver",
        emptyHint: "Advance bookings are listed here until they have one."
      },
      live: {
        label: "Live",
        subtitle: "Searches, jobs and trips",
        empty: "No trips right now",
        emptyHint: "Late and silent drivers are pointed out here."
      },
      flagged: {
        label: "Flagged",
        subtitle: "For you to look into",
        empty: "Nothing to look into",
        emptyHint: "An SOS, a driver's report or a trip that ended far from its drop is listed here."
      }
    },
    choose: "Choose a booking from the list",
    timeLeft: "%{left} left",
    openSos: "Open the SOS from %{pickup}"
  },
  flags: {
    sos: { title: "SOS", advice: "Call the rider now. With no answer, call 112 with the plate and the position." },
    at_risk: { title: "At risk", advice: "Pickup is within 30 minutes. Call a driver, then assign them." },
    driver_late: { title: "Driver is late", advice: "Over 20 minutes late. Call the driver, or change them." },
    driver_silent: { title: "Driver is silent", advice: "No position for 5 minutes. Call the driver." },
    overdue: { title: "Running far too long", advice: "Call both. If the trip is over, close it." },
    ended_far: {
      title: "Ended far from the drop",
      advice: "Ask the rider. If it was cut short, lower or refund the fare."
    },
    reported: { title: "Driver's report", advice: "Work done without signal could not be applied. See the history." }
  },
  booking: {
    title: "Booking",
    lastSeen: "Last position, %{ago}: %{at}",
    replaced: "This driver is off the trip, which goes on as a new booking.",
    openReplacement: "Open the new booking",
    openEarlier: "See the earlier driver's booking",
    payment: "Payment of %{amount}",
    unpaidHint: "Unpaid. Lower, waive or settle it",
    paidHint: "See its bill, history and refunds"
  },
  drivers: {
    title: "Choose a driver",
    search: "Name, phone or vehicle number",
    none: "No driver can take this trip. Tell the rider, or check again later.",
    noMatch: "Nobody who matches can take this trip.",
    unsuitable: "Cannot take it",
    assign: "Assign %{name}",
    away: "%{distance} away, %{ago}",
    neverSeen: "Has never been online",
    problems: {
      not_approved: "Not approved",
      documents_expired: "A paper has expired by the pickup time",
      wrong_class: "Another class of vehicle",
      too_few_seats: "Too few seats",
      overlapping_job: "Has another job at that time",
      trip_under_way: "On a trip now"
    }
  },
  actions: {
    reason: "Reason, for the record",
    assign: {
      question: "Assign %{name}?",
      effect: "Pickup: %{when}. The rider and the driver are told. Call first if the driver is off duty.",
      confirm: "Assign"
    },
    reassign: {
      button: "Change the driver",
      question: "Give this trip to %{name}?",
      effect: "Pickup: %{when}. The fare stays the same, and the rider and both drivers are told.",
      confirm: "Yes, change the driver"
    },
    assigned: "%{name} has the trip.",
    completed: {
      button: "Close as completed",
      question: "Was this trip completed?",
      effect: "The rider will owe the fare. Do this only if the driver cannot end the trip.",
      confirm: "Yes, it was completed"
    },
    cancelled: {
      button: "Cancel the booking",
      question: "Cancel this booking?",
      effect: "The rider pays nothing, and is told by SMS.",
      confirm: "Yes, cancel it"
    },
    review: "Mark as dealt with"
  },
  events: {
    requested: "Booked for later",
    in_progress: "Trip started",
    rescheduled: "Time changed",
    payment_method: "Switched to cash",
    reported: "Driver's report",
    sos: "SOS pressed",
    reviewed: "Dealt with"
  },
  causes: {
    rider: "Cancelled by the rider",
    driver: "Given up by the driver",
    operator: "Cancelled by an operator",
    reassigned: "Given to another driver",
    driver_silent: "The driver did not come online in time",
    driver_unavailable: "The driver may no longer drive",
    driver_no_show: "The driver did not come",
    rider_no_show: "The rider did not come",
    account_deleted: "Cancelled with a deleted account"
  },
  report: {
    causes: {
      invalid_state: "The booking had changed meanwhile.",
      amount_changed: "The money taken differs from the sum due.",
      wrong_start_code: "The start code was wrong.",
      start_code_locked: "The start code was wrong five times."
    },
    steps: {
      arrive: "Arrived",
      start: "Started",
      toll: "Toll",
      removeToll: "Toll removed",
      end: "Ended",
      collect: "Money taken",
      notPaid: "Not paid"
    },
    methods: { cash: "Cash", upi: "UPI" }
  },
  fares: {
    subtitle: "For new bookings",
    settings: {
      baseFare: "Base fare",
      perKm: "Per km",
      minFare: "Minimum fare",
      nightMultiplier: "Night multiplier",
      waitPerMin: "Waiting, per minute",
      roadFactor: "Road factor"
    },
    roadFactorHint:
      "Road distance is the straight line times this, in every class. About 1.25 in the plains, 1.5 to 2 in the hills.",
    limits: "Write %{min} to %{max}, with up to %{decimals} decimals.",
    wholeLimits: "Write whole rupees from %{min} to %{max}.",
    samples: "Sample fares: %{vehicle}",
    atNight: "%{distance} at night",
    fromTo: "%{from} → %{to}",
    review: "Check and save",
    question: "%{part}: save the change?",
    effect: "Trips that are booked already keep their fare.",
    saved: "Saved. New bookings use it from now.",
    changes: "Who changed what",
    allClasses: "All vehicles",
    noChanges: "No changes yet",
    noChangesHint: "The starting fares are in force."
  },
  comments: { none: "No comments yet", noneHint: "What riders write when they rate a trip is listed here." },
  notices: { sos: "A rider pressed SOS. Open Bookings now." }
};
