/** A GPS reading as a point, to the nearest metre: further digits are noise that would be paid for in data. */
export const pointOf = ({ coords }) => ({ lat: +coords.latitude.toFixed(5), lng: +coords.longitude.toFixed(5) });
