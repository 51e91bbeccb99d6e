import { distance } from "fastest-levenshtein";
import { namesOf } from "../../backend/places/names.mjs";
import { straightKm } from "../../rules/distance.mjs";
import { phoneticKey } from "../../rules/place-names.mjs";
import { readNames, splitNames, tidy } from "./sources.mjs";

const SAME_TOWN_KM = 10;
// Many seats have no population in the sources, and all are places that people travel to.
const LEAST_SEAT_POPULATION = 60_000;
// The source gives these the population of a whole district, or of a city with the same name.
const MISCOUNTED = new Set([
  "Bilimora, Gujarat",
  "Gorakhpur, Haryana",
  "Kanayannur, Kerala",
  "Nowrangapur, Odisha",
  "Punasa, Madhya Pradesh",
  "Teni, Tamil Nadu"
]);
const DEVANAGARI_NAME = /^[\u0900-\u097f ]+$/;
const LATIN_NAME = /^[A-Z][a-z][A-Za-z -]*$/;

export const keysOf = (place) => namesOf(place).map(phoneticKey);

const shownKeys = ({ name, nameHi }) => keysOf({ name, nameHi });

const nearestTo = (point, places) =>
  places.reduce((best, place) => (straightKm(point, place) < straightKm(point, best) ? place : best));

function withDetails(town, townDetails) {
  const key = phoneticKey(town.name);
  const details = townDetails.find(
    (other) =>
      Math.abs(other.lat - town.lat) < 0.05 &&
      straightKm(town, other) < 5 &&
      (straightKm(town, other) < 0.01 || [other.name, ...other.otherNames].some((name) => phoneticKey(name) === key))
  );
  if (!details) return { ...town, aliases: [], population: 0 };
  const devanagari = details.otherNames.filter((name) => DEVANAGARI_NAME.test(name));
  const latin = [details.name, ...details.otherNames].map(tidy).filter((name) => LATIN_NAME.test(name));
  return {
    ...town,
    // The sources mix in former names, so only one that sounds like today's is shown.
    nameHi: devanagari.find((name) => distance(phoneticKey(name), key) <= 1),
    aliases: [...latin, ...devanagari],
    population: MISCOUNTED.has(`${town.name}, ${town.state}`) ? 0 : details.population
  };
}

function rename(town, names) {
  return { ...town, ...names, aliases: [...names.aliases, ...namesOf(town)] };
}

function anchorOf(seat, towns, sources) {
  const [, pin, name] = seat.at.match(/^(\d{6})? ?(.*)/);
  const candidates = pin
    ? sources.postOffices.filter((office) => office.pin === pin)
    : [...towns.filter((town) => town.district.state === seat.district.state), ...sources.spareTowns];
  const anchor = candidates.find((candidate) => candidate.name === name);
  return anchor && { name: seat.name, aliases: [], population: 0, lat: anchor.lat, lng: anchor.lng };
}

function findByName(wanted, towns, preference) {
  const keys = keysOf(wanted);
  return towns
    .filter((town) => keys.includes(town.key))
    .sort((a, b) => preference(b) - preference(a) || b.population - a.population)[0];
}

function placeSeats(towns, seats, sources) {
  return seats.reduce((list, seat) => {
    const { name, nameHi, aliases, district } = seat;
    const closeness = (town) => Number(town.district === district) + Number(town.district.state === district.state);
    const source = seat.at ? anchorOf(seat, list, sources) : findByName(seat, list, closeness);
    if (!source) throw new Error(`The sources have no place for ${name}, the seat of ${district.name}.`);
    const town = {
      ...rename(source, { name, nameHi, aliases: [...aliases, ...namesOf(district)] }),
      district,
      // With no key, no later row of the name tables can claim it.
      key: undefined,
      population: Math.max(source.population, LEAST_SEAT_POPULATION)
    };
    const keys = keysOf(seat);
    const isRepeat = (other) => keys.includes(other.key) && straightKm(other, town) < SAME_TOWN_KM;
    return [...list.filter((other) => !isRepeat(other)), town];
  }, towns);
}

function kindOf({ population }) {
  if (population >= 100_000) return "city";
  return population > 0 && population < 5000 ? "village" : "town";
}

export function buildTowns(sources, areas) {
  const filed = sources.towns.filter((town) => town.district);
  const listed = sources.towns.map((town) => {
    const { state, district } = town.district ? town : nearestTo(town, filed);
    return {
      ...withDetails(town, sources.townDetails),
      key: phoneticKey(town.name),
      district: areas.districtOf(state, district)
    };
  });
  const towns = placeSeats(listed, areas.seats, sources);
  for (const row of readNames("towns.csv")) {
    const names = splitNames(row.town);
    const inState = towns.filter((town) => town.district.state.name === row.state && town.key);
    const town = findByName(names, inState, () => 0);
    if (!town) throw new Error(`The sources have no ${names.name} in ${row.state}.`);
    Object.assign(town, rename(town, names));
  }
  for (const { name, nameHi, district } of towns) if (name === district.name) district.nameHi ??= nameHi;
  // Bhadohi names a district whose seat is Gyanpur, but also a town there, and the town is what people mean.
  const taken = new Set(towns.flatMap((town) => shownKeys(town).map((key) => `${town.district.name}/${key}`)));
  const isFree = (town, key) => shownKeys(town).includes(key) || !taken.has(`${town.district.name}/${key}`);
  return towns.map((town) => ({
    ...town,
    aliases: town.aliases.filter((alias) => isFree(town, phoneticKey(alias))),
    kind: kindOf(town),
    pins: []
  }));
}
