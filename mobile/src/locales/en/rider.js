export const rider = {
  whereTo: "Where to?",
  whereFrom: "Where is the pickup?",
  home: {
    hello: "Namaste",
    helloName: "Namaste, %{name}",
    prompt: "Where are you going today?",
    saved: "Saved places",
    addPlace: "Add a place: %{name}",
    tripTo: "Trip to %{place}",
    lastPickup: "Same as last time",
    typePickup: "Type the place",
    changePickup: "Change pickup"
  },
  place: {
    search: "Village, town or PIN code",
    useGps: "Use my location",
    locating: "Finding your location",
    gpsProblem: {
      location_denied: "Location is off for this app. Type the place or pick it on the map.",
      location_unavailable: "We couldn't find your location. Try in the open, or type the place."
    },
    pin: "Pick on the map",
    pinHelp: "For a village that isn't listed",
    pinNear: "Pick on the map near %{name}",
    recent: "Recent places",
    none: "No place by this name",
    noneHelp: "Check the spelling, or search for a town nearby and mark your village on the map.",
    offline: "No network, so only places near you are shown.",
    dragHint: "Drag the map under the pin",
    zoomIn: "Zoom in closer, or search for a town nearby first",
    near: "Near %{name}",
    onTheMap: "Point on the map",
    landmark: "Landmark for the driver (optional)",
    landmarkExample: "Rampur, by the Shiv temple",
    useThis: "Use this place"
  },
  setup: {
    title: "Plan your trip",
    ends: { pickup: "Pickup: %{text}", drop: "Destination: %{text}" },
    choose: { pickup: "Choose the pickup", drop: "Choose the destination" },
    swap: "Swap pickup and destination",
    drive: "About %{time}",
    vehicles: "Vehicle",
    tooSmall: "Only %{seats} seats for %{passengers} people",
    servedRange: "We drive trips of %{shortest} to %{longest} km. Change the pickup or the destination.",
    continue: "Continue with %{vehicle}"
  },
  time: {
    when: "When is the pickup?",
    now: "Now",
    schedule: "Schedule",
    quick: "Common times",
    inAnHour: "In an hour",
    thisMorning: "This morning",
    tomorrowMorning: "Tomorrow morning",
    indiaTime: "India time",
    fare: "%{vehicle} fare",
    nightFare: "%{vehicle} night fare",
    set: "Set this time",
    change: "Change time"
  },
  fare: {
    base: "Base fare",
    distance: "%{distance} × %{perKm}",
    minimum: "Up to the %{minFare} minimum",
    night: "Night, 10 pm to 6 am (×%{multiplier})",
    rounding: "Rounding",
    tolls: "Tolls",
    atActuals: "Paid at actuals",
    estimate: "Estimate"
  },
  confirm: {
    title: "Confirm",
    payBy: "Payment method",
    passengers: "Passengers",
    tooMany: "The %{vehicle} has only %{seats} seats. Take a bigger car, or fewer people.",
    switchTo: "Take the %{vehicle} for %{fare}",
    note: "Note for the driver",
    noteExample: "Two sacks of luggage",
    smallPrint:
      "The driver waits %{minutes} minutes free, then charges %{rate} a minute. Cancelling is free until 5 minutes after you get a driver, then costs %{fee}.",
    book: "Book for %{fare}"
  },
  passenger: {
    title: "Book for someone else",
    bookedFor: "Booking for",
    help: "They get the car's number and the start code by SMS, and the driver calls them.",
    name: "Passenger's name",
    phone: "Passenger's mobile number",
    myself: "I am travelling myself",
    is: "Passenger: %{passenger}"
  },
  trip: { title: "Your trip", gone: "We couldn't find this trip", note: "Note: %{note}" },
  unsent: {
    title: "Not booked yet",
    sending: "Sending your booking",
    waitingHelp: "It is safe on your phone. Keep the app open, and it goes as soon as there is signal.",
    stillWanted: "Do you still want this ride?",
    stillWantedHelp: "It waited over 10 minutes for signal, so we ask before calling a car.",
    sendIt: "Yes, book it",
    dropIt: "Don't book",
    refused: "This couldn't be booked",
    fareIsNow: "The fare is now %{after}",
    fareWas: "You were shown %{before}, so nothing has been booked. Book at the new fare?",
    changeTrip: "Change the trip"
  },
  searching: {
    help: "We are asking drivers near you. It takes up to 3 minutes.",
    replacing: "Your first driver can't come. We are finding another at the same fare.",
    onlyCash: "The free drivers take only cash",
    onlyCashHelp: "Pay in cash to get one of them. Otherwise we keep looking.",
    switchToCash: "Switch to cash"
  },
  live: {
    arrivingIn: "Arriving in %{eta}",
    coming: "Driver on the way",
    pickupAt: "Pickup at %{time}",
    arrived: "Your car is here",
    toGo: "%{eta} to go",
    seen: "Seen %{ago}",
    notSeen: "No position yet",
    photoOf: "Photo of the driver",
    rating: "★ %{stars}",
    code: "Tell the driver this code once you are seated",
    codeForPassenger: "The passenger tells the driver this code. We sent it by SMS.",
    late: "Your driver is very late",
    lateHelp: "Call them, or let us look for another. Changing or cancelling is free now.",
    findAnother: "Find another driver"
  },
  upcoming: {
    title: "Upcoming trip",
    replaced: "Your driver has changed. The time and the fare are the same.",
    whatNext: "What happens next",
    next: {
      later: "We start looking for a driver: %{when}",
      looking: "We are looking for a driver now.",
      atRisk: "No driver yet. We keep looking until the pickup time, but have another way ready."
    },
    steps: {
      offers: "We start asking drivers. You get an SMS as soon as one is fixed.",
      warning: "If there is still no driver, we warn you by SMS.",
      tracking: "You can follow the car on the map.",
      pickup: "Pickup time."
    }
  },
  cancel: {
    question: "Cancel this trip?",
    forFree: "Cancel for free",
    withFee: "Cancel for a %{fee} fee",
    free: "Cancelling is free now",
    freeFor: "Free to cancel for %{left} more",
    freeUntil: "Free to cancel until: %{when}",
    feeAfter: "After that it costs %{fee}.",
    fee: "Cancellation fee: %{fee}",
    feeWhy: "The driver has been on this trip for over 5 minutes. The fee is added to your next trip.",
    offline: {
      feeFrom: "No network. If the cancellation reaches us late (after %{when}), it costs %{fee}. Call the driver too.",
      feeDue: "No network. The driver won't know until the cancellation reaches us, so call them too.",
      noDriverYet:
        "No network. A driver may accept before the cancellation reaches us; 5 minutes after that, it costs %{fee}."
    },
    callDriver: "Call the driver",
    confirm: "Cancel the trip",
    confirmWithFee: "Cancel with the %{fee} fee",
    keep: "Keep the trip"
  },
  ended: {
    noDriverHelp: "No driver nearby is free, and you pay nothing. Search again, or schedule the trip for later.",
    searchAgain: "Search again for %{fare}",
    scheduleIt: "Schedule this trip",
    cancelled: "This trip was cancelled",
    causes: {
      rider: "You cancelled this trip",
      driver: "The driver cancelled",
      driver_unavailable: "The driver can't come",
      operator: "Our office cancelled this trip",
      rider_no_show: "The driver waited, but nobody came"
    },
    nothingToPay: "You pay nothing.",
    cancelUnsent: "The cancellation hasn't reached us yet. It goes as soon as there is signal.",
    feeDue: "It is added to your next trip",
    completed: "Trip completed",
    payNow: "Not paid yet. Pay now",
    receipt: "See the receipt",
    rate: "Rate this trip",
    rated: { one: "You gave %{count} star", other: "You gave %{count} stars" },
    bookReturn: "Book the return",
    bookAgain: "Book again"
  },
  trips: {
    upcoming: "Upcoming",
    past: "Past",
    unpaid: "Unpaid",
    none: "No trips yet – book your first ride.",
    book: "Book a ride"
  }
};
