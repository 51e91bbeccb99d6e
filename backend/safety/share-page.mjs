// The page behind a shared link. It must open on any phone over any signal: no scripts, no fonts, one request.
import escapeHtml from "escape-html";
import { isFinished } from "../../rules/booking-states.mjs";
import { formatRegNo } from "../../rules/driver-papers.mjs";
import { instantOf, MINUTE } from "../../rules/india-time.mjs";

const REFRESH_SEC = 15;

const HEADERS = {
  "content-type": "text/html; charset=utf-8",
  "content-security-policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
  "cache-control": "no-store",
  "referrer-policy": "no-referrer",
  "x-robots-tag": "noindex"
};

const STATUSES = {
  requested: ["ड्राइवर अभी तय नहीं है", "No driver yet"],
  searching: ["ड्राइवर खोज रहे हैं", "Finding a driver"],
  assigned: ["ड्राइवर लेने आएँगे", "The driver is coming"],
  arrived: ["ड्राइवर पहुँच गए", "The driver has arrived"],
  in_progress: ["यात्रा चल रही है", "The trip is under way"],
  completed: ["यात्रा पूरी हुई", "The trip has ended"],
  cancelled: ["यात्रा रद्द हुई", "The trip was cancelled"],
  no_driver: ["ड्राइवर नहीं मिला", "No driver was found"]
};

const STYLE = `body{margin:0 auto;max-width:440px;padding:16px;background:#070B14;color:#F6F8FF;font:16px/1.5 system-ui,sans-serif}
main{display:grid;gap:12px;overflow-wrap:anywhere}h1{margin:0;font-size:24px}p,dl,dd{margin:0}dd{font-weight:700}
small{display:block;font-size:14px;font-weight:400}dt,h1 small,p{color:#C8D1EA}dt{font-size:14px}dd+dt{margin-top:8px}
section{padding:16px;border:1px solid #2A3556;border-radius:18px;background:#131B30}svg{display:block;width:100%}
a{display:block;padding:8px;border-radius:12px;background:#3558DC;color:#fff;font-weight:700;text-align:center;text-decoration:none}
a.help{border:1px solid #FF6B8A;background:none;color:#FF6B8A}a.plain{background:none;color:#00E5FF}`;

const CAR_SHAPE = "M-5-6h10l3 6v7h-3V5H-5v2h-3V0zM-4-4l-2 4h12l-2-4z";
const [PICKUP_COLOUR, DROP_COLOUR] = ["#33E7A8", "#00E5FF"];

const inBoth = ([hindi, english]) => `${hindi}<small lang="en">${english}</small>`;

const dot = (colour) => `<span style="color:${colour}" aria-hidden="true">● </span>`;

const fact = ([hindi, english], value, mark = "") =>
  value ? `<dt>${hindi} · <span lang="en">${english}</span></dt><dd>${mark}${escapeHtml(value)}</dd>` : "";

const htmlOf = (heading, body, title = "गाँव टैक्सी · Gaon Taxi") => `<!doctype html><html lang="hi"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title><style>${STYLE}</style><main><h1>${inBoth(heading)}</h1>${body}</main></html>`;

/** The pickup, the drop and the car to scale, north up. */
function sketch(pickup, drop, car) {
  const [width, height, margin] = [300, 150, 16];
  const eastward = Math.cos((car.lat * Math.PI) / 180);
  const xs = [pickup, drop, car].map(({ lng }) => lng * eastward);
  const ys = [pickup, drop, car].map(({ lat }) => -lat);
  const spanOf = (values) => Math.max(...values) - Math.min(...values);
  const scale = Math.min((width - 2 * margin) / spanOf(xs), (height - 2 * margin) / spanOf(ys));
  const placed = (values, size) =>
    values.map((value) => Math.round((size - spanOf(values) * scale) / 2 + (value - Math.min(...values)) * scale));
  const [x, y] = [placed(xs, width), placed(ys, height)];
  return `<svg viewBox="0 0 ${width} ${height}" aria-hidden="true">
<path d="M${x[0]} ${y[0]}L${x[1]} ${y[1]}" stroke="#8C99BA" stroke-width="2" stroke-dasharray="3 5"/>
<circle cx="${x[0]}" cy="${y[0]}" r="6" fill="${PICKUP_COLOUR}"/><circle cx="${x[1]}" cy="${y[1]}" r="6" fill="${DROP_COLOUR}"/>
<g transform="translate(${x[2]} ${y[2]})"><circle r="14" fill="#FFD166"/><path d="${CAR_SHAPE}" fill="#070B14"/></g></svg>`;
}

function whereabouts({ pickup, drop, driver }, now) {
  if (driver?.lat === undefined) return "";
  const minutes = Math.floor((now - instantOf(driver.lastSeenAt)) / MINUTE);
  const seen =
    minutes < 1
      ? ["गाड़ी अभी यहाँ है", "The car is here now"]
      : [`गाड़ी ${minutes} मिनट पहले यहाँ थी`, `The car was here ${minutes} min ago`];
  const mapUrl = `https://maps.google.com/?q=${driver.lat.toFixed(5)},${driver.lng.toFixed(5)}`;
  return `<section><p>${inBoth(seen)}</p>${sketch(pickup, drop, driver)}</section>
<a href="${mapUrl}">${inBoth(["गाड़ी को नक्शे पर देखें", "See the car on a map"])}</a>`;
}

// A reload sends a screen reader back to the top, so it can be turned off.
const UPDATE_SWITCHES = {
  stop: `<a class="plain" href="?paused=true">${inBoth(["अपने आप ताज़ा होना रोकें", "Stop updating by itself"])}</a>`,
  resume: `<a class="plain" href="?">${inBoth(["ताज़ा जानकारी देखें", "Update again"])}</a>`
};

/** Shows only what is named here: never a phone number, the rider's name, the note or the start code. */
export function tripPage(booking, now, paused) {
  const facts = [
    fact(["गाड़ी", "Vehicle"], booking.driver?.regNo && formatRegNo(booking.driver.regNo)),
    fact(["ड्राइवर", "Driver"], booking.driver?.name),
    fact(["कहाँ से", "From"], booking.pickup.text, dot(PICKUP_COLOUR)),
    fact(["कहाँ तक", "To"], booking.drop.text, dot(DROP_COLOUR))
  ];
  const body = `<section><dl>${facts.join("")}</dl></section>${whereabouts(booking, now)}
<a class="help" href="tel:112">${inBoth(["मदद के लिए 112 पर कॉल करें", "Call 112 for help"])}</a>`;
  // A chat's preview of the link shows the title, so it names the car as the SMS does.
  const title = booking.driver?.regNo && `${booking.driver.regNo} · गाँव टैक्सी · Gaon Taxi`;
  const isLive = !isFinished(booking);
  return {
    status: 200,
    headers: { ...HEADERS, ...(isLive && !paused && { refresh: REFRESH_SEC }) },
    html: htmlOf(STATUSES[booking.status], isLive ? body + UPDATE_SWITCHES[paused ? "resume" : "stop"] : body, title)
  };
}

export const ENDED_PAGE = {
  status: 404,
  headers: HEADERS,
  html: htmlOf(
    ["यह लिंक अब काम नहीं करता", "This link no longer works"],
    `<p>${inBoth([
      "यात्रा के कुछ देर बाद लिंक बंद हो जाता है। जिन्होंने इसे भेजा, उन्हें फ़ोन करें।",
      "A link stops soon after its trip. Call the person who sent it."
    ])}</p>`
  )
};
