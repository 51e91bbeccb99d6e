import { indiaClock, instantOf, partOfDay } from "../../rules/india-time.mjs";

/** Every SMS that is sent. Each text must be registered with the carrier, so the only free parts are the `{values}`. */
export const SMS_TEXTS = {
  sign_in_code: {
    hi: "गाँव टैक्सी का आपका कोड {code} है। इसे किसी को न बताएँ।",
    en: "Your Gaon Taxi code is {code}. Do not share it."
  },
  driver_assigned: {
    hi: "{time} की आपकी टैक्सी पक्की है। ड्राइवर {driverName}, गाड़ी {regNo}।",
    en: "Your taxi for {time} is fixed. Driver {driverName}, vehicle {regNo}."
  },
  passenger_ride: {
    hi: "आपके लिए {time} की टैक्सी बुक है। ड्राइवर {driverName}, गाड़ी {regNo}। बैठने पर कोड {startCode} बताएँ।",
    en: "A taxi is booked for you for {time}. Driver {driverName}, vehicle {regNo}. Give the code {startCode} when you get in."
  },
  driver_replaced: {
    hi: "{time} की टैक्सी के ड्राइवर नहीं आ सकेंगे। हम उसी किराए पर दूसरा ड्राइवर ढूँढ रहे हैं।",
    en: "The driver of your taxi for {time} cannot come. We are finding another at the same fare."
  },
  no_driver_yet: {
    hi: "{time} की टैक्सी के लिए अभी ड्राइवर तय नहीं है। तय होते ही हम SMS भेजेंगे।",
    en: "No driver is fixed yet for your taxi for {time}. We will text you when one is."
  },
  booking_at_risk: {
    hi: "{time} की टैक्सी के लिए अब तक ड्राइवर नहीं मिला। खोज जारी है, पर दूसरा साधन भी देख लें।",
    en: "Still no driver for your taxi for {time}. We are looking, but please keep another way ready."
  },
  no_driver: {
    hi: "माफ़ करें, {time} की टैक्सी के लिए ड्राइवर नहीं मिला। गाड़ी नहीं आएगी।",
    en: "Sorry, no driver was found for your taxi for {time}. No car will come."
  },
  booking_cancelled: {
    hi: "{time} की टैक्सी यात्रा रद्द हो गई है। जानकारी ऐप में देखें।",
    en: "The taxi trip for {time} is cancelled. See the app for details."
  },
  driver_late: {
    hi: "{time} की टैक्सी के ड्राइवर देर से हैं। ऐप में बिना शुल्क दूसरा ड्राइवर ढूँढ सकते हैं।",
    en: "The driver of your taxi for {time} is late. You can search for another in the app, free."
  },
  job_assigned: {
    hi: "आपको {time} की सवारी मिली है। जानकारी ऐप में देखें।",
    en: "You have a new job for {time}. See the app for details."
  },
  job_reminder: {
    hi: "आपकी सवारी {time} की है। इसे रखने के लिए एक घंटा पहले ऐप में ऑनलाइन हो जाएँ।",
    en: "Your job is for {time}. Go online in the app an hour before to keep it."
  },
  sos: {
    hi: "एक यात्रा में सवारी ने SOS दबाया है। अभी ऐप में बुकिंग खोलें।",
    en: "A rider pressed SOS on a trip. Open Bookings in the app now."
  },
  overnight_unassigned: {
    hi: "सुबह 8 बजे से पहले की {count} बुकिंग बिना ड्राइवर के हैं। ऐप में ड्राइवर तय करें।",
    en: "Pickups before 8 am with no driver: {count}. Assign them in the app."
  },
  papers_approved: {
    hi: "गाँव टैक्सी: आपके कागज़ मंज़ूर हो गए हैं। जानकारी ऐप में देखें।",
    en: "Gaon Taxi: your papers are approved. See the app for details."
  },
  papers_rejected: {
    hi: "गाँव टैक्सी: आपके कागज़ों में सुधार चाहिए। वजह ऐप में देखें।",
    en: "Gaon Taxi: your papers need a correction. See the reason in the app."
  },
  driver_suspended: {
    hi: "गाँव टैक्सी: आपका खाता रोक दिया गया है। वजह ऐप में देखें।",
    en: "Gaon Taxi: your account is suspended. See the reason in the app."
  },
  driver_reinstated: {
    hi: "गाँव टैक्सी: आपके खाते से रोक हटा दी गई है।",
    en: "Gaon Taxi: your suspension is lifted."
  },
  paper_expiring: {
    hi: "गाँव टैक्सी: आपका एक कागज़ {daysLeft} दिन में खत्म होगा। ऐप से नया भेजें।",
    en: "Gaon Taxi: one of your papers ends soon (days left: {daysLeft}). Send the new one in the app."
  },
  paper_expired: {
    hi: "गाँव टैक्सी: आपका एक कागज़ खत्म हो गया है। सवारी के लिए ऐप से नया भेजें।",
    en: "Gaon Taxi: one of your papers has expired. Send the new one in the app to get rides."
  }
};

const HINDI_MONTHS = "जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर".split(" ");
const HINDI_DAY_PARTS = { morning: "सुबह", afternoon: "दोपहर", evening: "शाम", night: "रात" };

function timeInWords(at, language) {
  const clock = indiaClock(at);
  if (language === "en") return clock.format("D MMM, h:mm a");
  return `${clock.date()} ${HINDI_MONTHS[clock.month()]}, ${HINDI_DAY_PARTS[partOfDay(at)]} ${clock.format("h:mm")} बजे`;
}

/** Fills a text in. `values.pickupAt` becomes `{time}`. */
export function smsText({ template, language }, values) {
  const filled = { ...values, time: values.pickupAt && timeInWords(instantOf(values.pickupAt), language) };
  return SMS_TEXTS[template][language].replace(/\{(\w+)\}/g, (_, name) => filled[name]);
}
