export const profile = {
  noName: "Add your name",
  changeName: "Change name",
  yourName: "Your name",
  nameRequired: "Please write a name.",
  nameHints: {
    rider: "Your driver sees this name.",
    driver: "Riders see the name on your papers, not this one.",
    operator: "It is recorded beside the changes that you make."
  },
  language: "Language",
  notNow: "Not now",
  links: {
    savedPlaces: { title: "Saved places", subtitle: "Home, market, hospital and your own" },
    documents: { title: "My papers", subtitle: "Licence, vehicle and UPI ID" },
    places: { title: "Places", subtitle: "Add or correct a village or market" },
    comments: { title: "Riders' comments", subtitle: "What riders wrote about their trips" },
    privacy: { title: "Privacy", subtitle: "What is kept, and who sees it" }
  },
  switchRole: {
    rider: "Be a rider instead",
    driver: "Be a driver instead",
    until: "A number is either a rider's or a driver's. This can't change after you book a ride or send your papers.",
    confirm: "Yes, switch"
  },
  signOut: "Sign out",
  unsent: {
    title: { one: "1 action has not been sent", other: "%{count} actions have not been sent" },
    message: "If you sign out now, nothing is sent until you sign in on this phone again.",
    signOut: "Sign out anyway",
    stay: "Stay signed in"
  },
  places: {
    home: "Home",
    market: "Market",
    hospital: "Hospital",
    notSet: "Tap to set",
    add: "Add a place",
    name: "Name of the place",
    nameHint: "For example: College, Station, Sister's house",
    nameTaken: "Your list has this name already. Choose another.",
    move: "Change the place",
    rename: "Change the name",
    remove: "Remove"
  },
  rate: {
    title: "Rate your trip",
    question: "How was your trip with %{name}?",
    stars: { one: "1 star", other: "%{count} stars" },
    tapAStar: "Tap a star",
    words: ["Very bad", "Bad", "Okay", "Good", "Very good"],
    comment: "Comment (optional)",
    commentHint: "Only our office reads it. %{length}/%{most}",
    send: "Send rating",
    skip: "Skip",
    thanks: "Thank you for your rating.",
    notFinished: "Only a finished trip can be rated."
  },
  sos: {
    button: "SOS",
    title: "Do you need help?",
    message: "112 reaches the police and the ambulance, even without internet. We also alert our office.",
    call: "Call 112",
    onlyShare: "Only share the trip",
    dialYourself: "The dialler did not open. Dial 112 yourself.",
    telling: "Alerting our office…",
    told: "Our office has been alerted.",
    notTold: "Our office could not be reached."
  },
  share: {
    title: "Tell someone you trust",
    send: "Share the trip",
    help: "I need help.",
    trip: "My taxi trip: %{pickup} to %{drop}.",
    driver: "Driver %{name}, vehicle %{plate}.",
    myPosition: "I am here: https://maps.google.com/?q=%{at}",
    carPosition: "The car was last here: https://maps.google.com/?q=%{at}",
    link: "Follow the car: %{url}",
    gettingLink: "Getting the link. You can send this without it.",
    noLink: "The link needs internet. You can send the rest by SMS now.",
    copied: "Copied. Paste it into a message."
  },
  locationNotice: {
    kept: "We keep each trip's pickup and drop until you delete your data. Profile has the whole notice.",
    agree: "Use my location"
  },
  privacy: {
    location: {
      title: "Who sees your location",
      items: [
        "Drivers who are offered your ride, and our office, see your pickup and drop.",
        "Google sees the area on screen when its map is shown.",
        "Anyone who gets your trip's link sees where the car is.",
        "You can say no, and type the pickup instead."
      ]
    },
    driverLocation: {
      title: "Who sees a driver's location",
      items: [
        "While you are online or on a trip, your phone sends its location, even with the screen off.",
        "Our office, your rider and anyone who gets the trip's link see it.",
        "Google sees the area on screen when its map is shown.",
        "We keep only your last position. Off duty, nothing is sent."
      ]
    },
    kept: {
      title: "What we keep",
      items: [
        "Your phone number, name and language, to sign you in and send you SMS.",
        "Your saved places, and each trip's places, time, fare, note and payment.",
        "Ratings and comments, to check on drivers.",
        "For drivers: photos, licence, vehicle papers and UPI ID, to verify and pay them."
      ]
    },
    others: {
      title: "Who else sees what",
      items: [
        "Rider and driver see each other's name, and can call each other until the trip ends.",
        "The SMS company gets your number and the message. A payment company, if used, gets the amount.",
        "If the app crashes, Sentry gets the error, the phone's model and the booking's id, never your number.",
        "Everything travels encrypted."
      ]
    },
    deleting: {
      title: "Deleting your data",
      items: [
        "Choose Delete my data in Profile. Your personal details are erased within 30 days.",
        "Amounts, dates and distances stay, without your name, as tax law requires."
      ]
    },
    credit: "Place names and positions are from GeoNames (geonames.org), under the CC BY 4.0 licence."
  },
  deletion: {
    button: "Delete my data",
    question: "Delete your data?",
    atOnce: {
      rider: "You are signed out now, and your upcoming trips are cancelled free.",
      driver: "You are signed out now, and your upcoming jobs go to other drivers.",
      operator: "You are signed out now."
    },
    unsent: {
      one: "1 action that has not been sent is lost.",
      other: "%{count} actions that have not been sent are lost."
    },
    later:
      "After %{days} days your name, number, places, photos and notes are erased for good. Sign in before then to keep your account.",
    stays: "Fares and dates stay without your name, as tax law requires.",
    confirm: "Yes, delete my data",
    refused: "Your data was not deleted",
    done: "Your data will be erased in %{days} days."
  },
  keep: {
    title: "Keep your account?",
    due: "Your data will be erased on %{date}",
    message: "You asked us to delete it. Keep your account to use the app again, with your past trips.",
    keep: "Keep my account",
    leave: "Go on with the deletion"
  },
  crash: {
    title: "This screen stopped working",
    message: "Your bookings are safe, and anything that was waiting will still be sent."
  },
  demo: {
    title: "Demo controls",
    subtitle: "They apply to every tab and phone",
    driver: {
      title: "Simulated driver",
      modes: { on: "Drives", hold: "Waits", off: "None" },
      meanings: {
        on: "Takes a ride that no real driver can, and plays it in about a minute.",
        hold: "Accepts, then stays put. Try a late cancellation or SOS.",
        off: "Only real drivers get offers. Try No driver found."
      }
    },
    clock: { title: "Skip ahead", offers: "To an hour before my trip", pickup: "To my pickup time" },
    network: { title: "Network", subtitle: "Turn it off, book, then turn it on.", on: "On", off: "Off" },
    sms: { title: "SMS", subtitle: "What would have been sent, newest first", none: "None yet. Book a ride for later." }
  },
  errors: {
    active_trip: "Your data can't be deleted during a trip. Finish or cancel the trip, then try again.",
    already_rated: "You have rated this trip already."
  }
};
