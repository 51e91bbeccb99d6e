export const operator = {
  roles: { rider: "सवारी", passenger: "यात्री", driver: "ड्राइवर", operator: "ऑपरेटर" },
  bookings: {
    views: {
      unassigned: {
        label: "बिना ड्राइवर",
        subtitle: "आगे की बुकिंग, जल्दी वाली पहले",
        empty: "कोई बुकिंग बिना ड्राइवर के नहीं है",
        emptyHint: "आगे की बुकिंग ड्राइवर मिलने तक यहाँ दिखती है।"
      },
      live: {
        label: "चालू",
        subtitle: "खोज, तय बुकिंग और यात्राएँ",
        empty: "अभी कोई यात्रा नहीं है",
        emptyHint: "ड्राइवर देर करे या उसकी खबर न मिले, तो यहाँ दिखेगा।"
      },
      flagged: {
        label: "जाँच",
        subtitle: "इन पर ध्यान दें",
        empty: "जाँचने को कुछ नहीं है",
        emptyHint: "SOS, ड्राइवर की रिपोर्ट या मंज़िल से दूर खत्म हुई यात्रा यहाँ दिखती है।"
      }
    },
    choose: "सूची से कोई बुकिंग चुनें",
    timeLeft: "%{left} बाकी",
    passengers: { one: "1 यात्री", other: "%{count} यात्री" },
    openSos: "%{pickup} वाला SOS खोलें"
  },
  flags: {
    sos: { title: "SOS", advice: "सवारी को अभी कॉल करें। जवाब न मिले, तो 112 को गाड़ी का नंबर और जगह बताएँ।" },
    at_risk: { title: "समय कम है", advice: "यात्रा 30 मिनट के अंदर है। किसी ड्राइवर से बात करके उसे तय करें।" },
    driver_late: { title: "ड्राइवर देर से है", advice: "20 मिनट से ज़्यादा देर हो गई। ड्राइवर को कॉल करें या बदलें।" },
    driver_silent: { title: "ड्राइवर की खबर नहीं", advice: "5 मिनट से लोकेशन नहीं आई। ड्राइवर को कॉल करें।" },
    overdue: { title: "बहुत देर से चल रही है", advice: "दोनों को कॉल करें। यात्रा हो चुकी हो, तो इसे बंद करें।" },
    ended_far: { title: "मंज़िल से दूर खत्म हुई", advice: "सवारी से पूछें। यात्रा अधूरी रही हो, तो भुगतान घटाएँ।" },
    reported: { title: "ड्राइवर की रिपोर्ट", advice: "बिना नेटवर्क किया गया काम दर्ज नहीं हो सका। नीचे ब्योरा देखें।" }
  },
  booking: {
    title: "बुकिंग",
    note: "नोट: %{note}",
    call: "%{name} को कॉल करें",
    lastSeen: "आखिरी लोकेशन, %{ago}: %{at}",
    replaced: "ड्राइवर हट गया, इसलिए यह यात्रा नई बुकिंग में जारी है।",
    openReplacement: "नई बुकिंग खोलें",
    openEarlier: "पिछले ड्राइवर वाली बुकिंग देखें",
    payment: "%{amount} का भुगतान",
    paymentHint: "देखें, घटाएँ, माफ़ करें या निपटाएँ",
    history: "अब तक का ब्योरा"
  },
  drivers: {
    title: "ड्राइवर चुनें",
    search: "नाम, फ़ोन या गाड़ी का नंबर",
    none: "कोई ड्राइवर यह यात्रा नहीं ले सकता। सवारी को बता दें, या बाद में फिर देखें।",
    noMatch: "इस खोज में ऐसा कोई नहीं जो यह यात्रा ले सके।",
    unsuitable: "ये नहीं ले सकते",
    assign: "%{name} को तय करें",
    online: "ऑनलाइन",
    offline: "ऑफ़लाइन",
    away: "%{distance} दूर, %{ago}",
    neverSeen: "कभी ऑनलाइन नहीं हुए",
    problems: {
      not_approved: "मंज़ूरी नहीं है",
      documents_expired: "यात्रा के समय तक एक कागज़ खत्म है",
      wrong_class: "गाड़ी दूसरी किस्म की है",
      too_few_seats: "सीटें कम हैं",
      overlapping_job: "उस समय दूसरी सवारी है",
      trip_under_way: "अभी यात्रा पर हैं"
    }
  },
  actions: {
    reason: "वजह, रिकॉर्ड के लिए",
    assign: {
      question: "%{name} को तय करना है?",
      effect: "समय: %{when}। सवारी और ड्राइवर को खबर जाएगी। ड्राइवर ऑफ़लाइन हो, तो पहले कॉल कर लें।",
      confirm: "तय करें"
    },
    reassign: {
      button: "ड्राइवर बदलें",
      question: "यह यात्रा %{name} को देनी है?",
      effect: "समय: %{when}। किराया वही रहेगा। सवारी और दोनों ड्राइवरों को खबर जाएगी।",
      confirm: "हाँ, ड्राइवर बदलें"
    },
    assigned: "यात्रा %{name} को मिल गई।",
    completed: {
      button: "पूरी मानकर बंद करें",
      question: "क्या यह यात्रा पूरी हो चुकी है?",
      effect: "सवारी को किराया देना होगा। ऐसा तभी करें जब ड्राइवर खुद यात्रा खत्म न कर सके।",
      confirm: "हाँ, पूरी हो चुकी है"
    },
    cancelled: {
      button: "बुकिंग रद्द करें",
      question: "यह बुकिंग रद्द करनी है?",
      effect: "सवारी को कुछ नहीं देना होगा, और SMS जाएगा कि गाड़ी नहीं आएगी।",
      confirm: "हाँ, रद्द करें"
    },
    review: "मामला निपट गया"
  },
  events: {
    requested: "आगे के लिए बुक हुई",
    in_progress: "यात्रा शुरू हुई",
    rescheduled: "समय बदला गया",
    payment_method: "भुगतान नकद किया गया",
    reported: "ड्राइवर की रिपोर्ट",
    sos: "SOS दबाया गया",
    reviewed: "मामला निपटाया गया"
  },
  causes: {
    rider: "सवारी ने रद्द की",
    driver: "ड्राइवर ने छोड़ दी",
    operator: "ऑपरेटर ने रद्द की",
    reassigned: "दूसरे ड्राइवर को दी गई",
    driver_silent: "ड्राइवर समय पर ऑनलाइन नहीं हुए",
    driver_unavailable: "ड्राइवर की मंज़ूरी नहीं रही",
    driver_no_show: "ड्राइवर नहीं आए",
    rider_no_show: "सवारी नहीं आई",
    account_deleted: "खाता मिटने से रद्द हुई"
  },
  report: {
    causes: {
      invalid_state: "इस बीच बुकिंग बदल चुकी थी।",
      amount_changed: "ली गई रकम बकाया रकम से अलग है।",
      wrong_start_code: "यात्रा का कोड गलत था।",
      start_code_locked: "यात्रा का कोड पाँच बार गलत था।"
    },
    steps: {
      arrive: "पहुँचे",
      start: "शुरू की",
      toll: "टोल",
      removeToll: "टोल हटाया",
      end: "खत्म की",
      collect: "पैसे लिए",
      notPaid: "पैसे नहीं मिले"
    },
    methods: { cash: "नकद", upi: "UPI" }
  },
  fares: {
    subtitle: "नई बुकिंग के लिए",
    settings: {
      baseFare: "शुरुआती किराया",
      perKm: "प्रति किमी",
      minFare: "कम से कम किराया",
      nightMultiplier: "रात में गुणा",
      waitPerMin: "इंतज़ार, प्रति मिनट",
      roadFactor: "सड़क का घुमाव"
    },
    roadFactorHint: "सीधी दूरी को इससे गुणा करके हर गाड़ी की सड़क दूरी बनती है। मैदान में करीब 1.25, पहाड़ में 1.5 से 2।",
    limits: "%{min} से %{max} तक की संख्या लिखें। दशमलव के बाद %{decimals} अंक तक चलेंगे।",
    wholeLimits: "%{min} से %{max} तक पूरे रुपये लिखें।",
    samples: "किराये के नमूने: %{vehicle}",
    atNight: "रात में %{distance}",
    fromTo: "%{from} → %{to}",
    review: "जाँचें और सेव करें",
    question: "%{part}: बदलाव सेव करना है?",
    effect: "जो यात्राएँ पहले से बुक हैं, उनका किराया नहीं बदलेगा।",
    saved: "सेव हो गया। नई बुकिंग पर अब यही लागू है।",
    changes: "किसने क्या बदला",
    allClasses: "सभी गाड़ियाँ",
    noChanges: "अभी कोई बदलाव नहीं हुआ",
    noChangesHint: "शुरू वाले किराये ही लागू हैं।"
  },
  comments: { none: "अभी कोई राय नहीं आई", noneHint: "रेटिंग देते समय सवारी जो लिखती है, वह यहाँ दिखता है।" },
  notices: { sos: "एक सवारी ने SOS दबाया है। अभी बुकिंग खोलें।" }
};
