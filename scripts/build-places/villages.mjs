import { kindFromName } from "../../backend/places/names.mjs";
import { createPlaceGrid } from "../../backend/places/place-grid.mjs";
import { straightKm } from "../../rules/distance.mjs";
import { phoneticKey } from "../../rules/place-names.mjs";
import { keysOf } from "./towns.mjs";

const PIN_SPREAD_KM = 15;
const SAME_PLACE_KM = 10;

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  return groups;
}

const median = (numbers) => numbers.toSorted((a, b) => a - b)[numbers.length >> 1];
const middleOf = (points) => ({ lat: median(points.map((p) => p.lat)), lng: median(points.map((p) => p.lng)) });

// Nearly half of the offices are over 10 km from where the source puts them, which would be a wrong fare.
function trustworthy(offices) {
  const alone = [...groupBy(offices, ({ lat, lng }) => `${lat},${lng}`).values()]
    .map((atPoint) => atPoint.filter((office) => office.accuracy === 4))
    .filter((exact) => exact.length > 0 && exact.every((office) => office.key === exact[0].key))
    .map(([office]) => office)
    .filter((office) => !office.isHead);
  return [...groupBy(alone, (office) => office.pin).values()].flatMap((inPin) =>
    inPin.filter((office) => {
      const others = inPin.filter((other) => other !== office);
      // It takes two others to outvote an office.
      return others.length < 2 || others.some((other) => straightKm(office, other) <= PIN_SPREAD_KM);
    })
  );
}

const isSamePlace = (town, office) => town.district === office.district || straightKm(town, office) < SAME_PLACE_KM;

/** Makes villages and markets of the post offices whose position can be trusted, and gives towns their PIN codes. */
export function buildVillages(postOffices, towns, areas) {
  const offices = postOffices.map((office) => ({
    ...office,
    key: phoneticKey(office.name),
    district: areas.districtOf(office.state, office.district)
  }));
  const townsByKey = groupBy(
    towns.flatMap((town) => [...new Set(keysOf(town))].map((key) => ({ key, town }))),
    ({ key }) => key
  );
  const townsNamed = (name) => (townsByKey.get(phoneticKey(name)) ?? []).map(({ town }) => town);

  const villages = trustworthy(offices)
    .filter((office) => office.key.length > 1)
    .filter((office) => !townsNamed(office.name).some((town) => isSamePlace(town, office)))
    .map(({ name, district, lat, lng, pin }) => {
      return { name, district, lat, lng, pins: [pin], kind: kindFromName(name), aliases: [], population: 0 };
    });

  const grid = createPlaceGrid();
  for (const place of [...towns, ...villages]) grid.add(place);
  const villagePins = new Set(villages.map((village) => village.pins[0]));

  for (const [pin, inPin] of groupBy(offices, (office) => office.pin)) {
    const middle = middleOf(inPin);
    // "Jaipur City" and "Jaipur G.P.O." both tell that their PIN is Jaipur's.
    const named = inPin.flatMap((office) =>
      [office.name, office.name.split(" ")[0]]
        .flatMap(townsNamed)
        .filter((town) => straightKm(town, middle) < (town.district === office.district ? 50 : PIN_SPREAD_KM))
    );
    const covered = named.length > 0 || villagePins.has(pin);
    const around = covered ? [] : grid.nearest(middle, { limit: 30, withinKm: PIN_SPREAD_KM });
    const standIns = covered ? named : around.toSorted((a, b) => b.population - a.population).slice(0, 1);
    for (const place of new Set(standIns)) place.pins.push(pin);
  }
  return villages;
}
