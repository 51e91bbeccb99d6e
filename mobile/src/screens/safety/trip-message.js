import { translate } from "@/locales";
import { numberPlate, shortPlace } from "@/locales/format";

export const coordinates = ({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`;

/** What a rider sends to family. It is whole without the link, which needs the network. */
export function tripMessage({ booking: { pickup, drop, driver }, position, url, urgent }) {
  const line = (key, values) => translate(`profile.share.${key}`, values);
  const car = Number.isFinite(driver?.lat) && driver;
  return [
    urgent && line("help"),
    line("trip", { pickup: shortPlace(pickup), drop: shortPlace(drop) }),
    driver?.regNo && line("driver", { name: driver.name, plate: numberPlate(driver.regNo) }),
    position ? line("myPosition", { at: coordinates(position) }) : car && line("carPosition", { at: coordinates(car) }),
    url && line("link", { url })
  ]
    .filter(Boolean)
    .join("\n");
}
