export const verification = {
  title: "Your papers",
  optional: "%{label} (optional)",
  added: "Added",
  notAdded: "Not added",
  years: { one: "%{count} year", other: "%{count} years" },
  sentAt: "Sent: %{when}",
  noRidesYet: "No rides for now",
  seePapers: "See my papers",
  tapToChange: "Tap to change or renew",
  notSent: "Your papers were not sent",
  photoLost: "A photo did not reach us. Send again, and retake any photo that is blank.",
  fix: "Fix and send again",
  toFix: "To fix: %{items}",
  changesUnsent: "You have changes that are not sent yet.",
  checkAndSend: "Check and send",
  renew: "Send the new one",
  renewalWaiting: "Your new papers are with the operator. We will tell you once they are checked.",
  renewalRejected: "Your new papers need a correction",
  item: {
    name: "Name",
    portrait: "Driver's photo",
    experience: "Experience",
    licenceNo: "Licence number",
    licence: "Driving licence",
    vehicle: "Vehicle details",
    vehiclePhoto: "Vehicle photo",
    registration: "Registration (RC)",
    insurance: "Insurance",
    permit: "Permit",
    upi: "UPI ID"
  },
  section: {
    portrait: "Name and photo",
    licence: "Driving licence",
    vehiclePhoto: "Vehicle",
    registration: "Registration (RC)",
    insurance: "Insurance",
    permit: "Permit",
    upi: "UPI payments"
  },
  field: {
    name: "Name, as on the licence",
    experienceYears: "Years of driving",
    licenceNo: "Licence number",
    expiresOn: "Valid till",
    upiId: "UPI ID",
    vehicle: { regNo: "Vehicle number", vehicleClass: "Type of vehicle", seats: "Seats for riders" }
  },
  photo: {
    take: "Take photo",
    takeOf: "Take photo: %{label}",
    retake: "Retake",
    retakeOf: "Retake: %{label}",
    enlarge: "Enlarge: %{label}",
    turn: "Turn the photo",
    rejected: "Needs fixing",
    kept: "Saved on this phone",
    sending: "Uploading",
    sent: "Uploaded"
  },
  photoHint: {
    portrait: "Face the light, with no sunglasses or cap",
    licence: "Lay it flat, with all four corners showing",
    vehiclePhoto: "From the front, with the number plate clear",
    registration: "The side with the vehicle number",
    insurance: "The page with the vehicle number and dates",
    permit: "The page with the vehicle number and dates"
  },
  invite: {
    title: "Get verified to drive",
    subtitle: "Three photos and two numbers",
    message:
      "Have your driving licence with you, and your vehicle nearby. You can stop at any step and carry on later.",
    start: "Add my papers",
    resume: "Carry on with my papers"
  },
  form: {
    step: "Step %{number} of %{total}",
    ridersSee: "Riders will see this",
    operatorsSee: "Riders never see this",
    models: {
      hatchback: "Like an Alto or WagonR",
      sedan: "Like a Dzire or Amaze",
      suv: "Like a Bolero or Ertiga",
      large: "Like a Tempo Traveller"
    },
    expiryOf: "Valid till: %{paper}",
    dateHint: "Day, month, year: 25.03.2031",
    extras: "These are optional. Riders are told which of them were checked.",
    upi: "Riders pay straight into this ID",
    remove: "Leave this paper out",
    check: "Have a last look. Tap a line to change it.",
    blocked: "Fill in what is marked in red above.",
    send: "Send for verification",
    unchanged: "You changed nothing, so there is nothing to send.",
    discard: "Discard my changes"
  },
  problem: {
    name: "Write your name.",
    years: "Write a whole number of years, up to 60.",
    licenceNo: "Copy the number from your licence, in English letters and digits.",
    regNo: "Copy the number from your number plate, in English letters and digits.",
    vehicleClass: "Choose the type of vehicle.",
    upiId: "A UPI ID looks like name@bank. Copy it from your UPI app.",
    date: "Write the day, month and year, like 25.03.2031.",
    expired: "This date has passed. Use the renewed paper and its new date.",
    photo: "Take this photo."
  },
  ask: {
    send: "Send anyway",
    discard: "The papers that you sent before will stay as they are.",
    unfixed: { title: "Not fixed yet", message: "The operator asked you to fix this: %{items}" },
    endsApproval: {
      title: "This needs a new verification",
      message:
        "You changed your name, photo, licence number or vehicle. You will be off duty until it is checked, and jobs that have not started will go to other drivers."
    }
  },
  sending: {
    title: "Sending your papers",
    photos: "Photos sent: %{done} of %{total}",
    message: "They are safe on this phone, and go whenever the app is open and has signal."
  },
  standing: {
    pending: "Awaiting verification",
    approved: "You are verified",
    rejected: "Your papers need a correction",
    suspended: "Your account is suspended",
    expired: "A paper has expired"
  },
  advice: {
    pending: "An operator will check your papers, and we will send you an SMS. Then you can go online.",
    approved: "Riders see the Verified badge beside your name.",
    suspended: "You can't go online until the operator lifts the suspension.",
    expired: "You can go online again once the new paper is approved."
  },
  expiry: {
    past: "%{paper}: expired",
    today: "%{paper}: ends today",
    soon: { one: "%{paper}: ends in %{count} day", other: "%{paper}: ends in %{count} days" }
  },
  reason: {
    licence_unclear: "The licence photo is hard to read. Please take it again.",
    portrait_unclear: "Your face is not clear in the photo. Please take it again.",
    plate_unclear: "The number plate is not clear in the photo. Please take it again.",
    details_differ: "What you typed does not match the photo. Please correct it.",
    paper_expired: "A paper has expired. Please send the renewed one.",
    paper_needed: "A paper is missing. Please add it.",
    private_vehicle: "This vehicle is registered for private use. It needs a taxi registration.",
    strikes: "Three trips were cancelled in 7 days."
  },
  badge: {
    label: "Verified",
    title: "Verified driver",
    checkedOn: "Checked on %{date}",
    experienceYears: "Years driving",
    tripCount: "Trips",
    ratingAvg: "Rating",
    advice: "Before you get in, match the driver's face and the number plate."
  },
  status: {
    waiting: "To review",
    pending: "Pending",
    approved: "Approved",
    rejected: "Rejected",
    suspended: "Suspended",
    expired: "Paper expired",
    renewal: "New papers"
  },
  queue: {
    waiting: "%{count} waiting for review",
    waited: "Waiting %{duration}",
    search: "Name, phone, licence or plate",
    filter: "Status",
    choose: { title: "Choose a driver", message: "Their papers and history will show here." },
    clear: { title: "Nobody is waiting", message: "New applications and renewals will show here." },
    none: { title: "No drivers here", message: "Choose another status, or search." },
    notFound: { title: "No such driver", message: "Try part of the name, or the last digits of a number." }
  },
  concern: {
    odd_licence: "Unusual licence number",
    odd_plate: "Unusual vehicle number",
    private_plate: "BH plates are for private cars",
    few_seats: "Too few seats for this type",
    many_seats: "Too many seats for this type",
    same_photo: "%{item}: same photo as another",
    no_expiry: "No expiry date given"
  },
  review: {
    title: "Driver's papers",
    record: "Trips: %{tripCount} · Rating: %{ratingAvg} · Strikes in 7 days: %{strikes}",
    missing: "Not sent: %{items}",
    changed: "Changed",
    unchanged: "Sent again with nothing changed",
    was: "Was: %{value}",
    earlierPhoto: "Earlier photo",
    approve: "Approve",
    reject: "Reject",
    approveExpired: "Even if you approve, this driver can't go online until it is renewed.",
    newVersion: "The driver sent new papers while you were looking. They are on screen now: check them again.",
    lookAgain: "I have checked them"
  },
  reject: {
    title: "Why are you rejecting?",
    needsReason: "Choose a reason, or write one.",
    asWritten: "The driver reads this as you write it.",
    preview: "The driver will read, in their own language: “%{reason}”",
    items: "What must be fixed?",
    change: "Change",
    confirm: "Reject papers",
    short: {
      licence_unclear: "Licence unclear",
      portrait_unclear: "Face unclear",
      plate_unclear: "Plate unclear",
      details_differ: "Details differ",
      paper_expired: "Paper expired",
      paper_needed: "Paper missing",
      private_vehicle: "Private vehicle",
      own_words: "Other reason"
    }
  },
  suspend: {
    label: "Suspend",
    title: "Suspend %{name}?",
    message: "The driver goes off duty at once, loses jobs that have not started, and reads your reason."
  },
  reinstate: {
    label: "Reinstate",
    title: "Reinstate %{name}?",
    message: "The driver can go online again, if their current papers are approved."
  },
  done: {
    approve: "%{name}: papers approved.",
    reject: "%{name}: papers rejected.",
    suspend: "%{name}: suspended.",
    reinstate: "%{name}: reinstated."
  },
  history: {
    submitted: "Version %{version} sent",
    approved: "Version %{version} approved",
    rejected: "Version %{version} rejected",
    suspended: "Suspended",
    reinstated: "Reinstated",
    expired: "A paper expired",
    items: { submitted: "Changed: %{items}", rejected: "To fix: %{items}", expired: "Paper: %{items}" }
  },
  notices: {
    papers_approved: "Your papers are approved.",
    papers_rejected: "Your papers need a correction. Home says what to fix.",
    driver_suspended: "Your account is suspended. The reason is on Home.",
    driver_reinstated: "Your suspension is lifted.",
    paper_expiring: "One of your papers ends soon. Send the new one from Home.",
    paper_expired: "One of your papers has expired. Send the new one to get rides again."
  },
  errors: {
    camera_denied: "The app needs the camera for this photo. Open settings, tap Permissions, and allow Camera.",
    photo_failed: "The photo could not be saved. Free some space on the phone and take it again.",
    invalid_image: "This photo could not be read. Please take it again.",
    image_too_large: "This photo is too large. Please take it again.",
    too_many_uploads: "You have sent too many photos today. Try again tomorrow.",
    licence_in_use: "This licence number is already on another account. Check it, or speak to the operator.",
    vehicle_in_use: "This vehicle is already on another account. Check the number, or speak to the operator.",
    application_changed: "These papers have changed, or another operator has decided. Look at them again.",
    wrong_driver_status: "This driver's status has changed. Look at it again.",
    documents_expired: "One of your papers has expired. Send the new one to go online."
  }
};
