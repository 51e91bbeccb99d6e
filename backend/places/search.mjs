import { KM_PER_DEGREE } from "../../rules/distance.mjs";
import { plainWords } from "../../rules/place-names.mjs";
import { areaTest } from "./areas.mjs";
import {
  beginningCost,
  costLimit,
  formsOf,
  nearSkeletons,
  UNFINISHED_COST,
  unfinishedCost,
  wholeNameCost,
  WRONG_CONSONANT_COST
} from "./name-match.mjs";

const PULL = 0.27;
const PULL_FADES_KM = 25;
const AREA_COST = 0.1;
const DROPPED_WORD_COST = 0.2;
const MOST_WORDS = 8;
const MOST_AREA_WORDS = 5;
// What is much worse than the best match is noise, even when the list has room for it.
const WORST_GAP = 1.5;
const STUCK_KEY = /(\p{L})\1{3}|([b-df-hj-np-tv-zक-ह])\2\2/iu;
const SPACE_IN_PIN = /(?<=[\d०-९]{3})[ -](?=[\d०-९]{3})/;
// Signboards shorten "junction" in these ways, often with no space before.
const JUNCTION = /(जं\.|जे\.?एन\.?)\s*$/;

// Words that people put around a name: "gram Piprali, zila Sikar", "Sikar bus stand".
const FILLER = new Set(
  plainWords(`village gram gaon post po tehsil tahsil district dist distt zila jila near city town india railway station
    junction jn bus stand hospital mandi market bazar ग्राम गाँव पोस्ट तहसील ज़िला जिला शहर रेलवे स्टेशन जंक्शन जं बस स्टैंड अस्पताल बाज़ार बाजार`)
);

/** Keeps the `limit` best places. `floor` is the score that a newcomer has to beat. */
function createRanking(limit, hidden) {
  const best = [];
  const ranking = {
    floor: -Infinity,
    offer(place, score) {
      if (score <= ranking.floor || hidden.has(place)) return;
      const earlier = best.findIndex((entry) => entry.place === place);
      if (earlier >= 0 && best[earlier].score >= score) return;
      if (earlier >= 0) best.splice(earlier, 1);
      best.splice(best.findLastIndex((entry) => entry.score >= score) + 1, 0, { place, score });
      ranking.floor = Math.max(best[0].score - WORST_GAP, best[limit - 1]?.score ?? -Infinity);
      while (best.length > limit || best.at(-1).score < ranking.floor) best.pop();
    },
    places: () => best.map(({ place }) => place)
  };
  return ranking;
}

/** A term's score before its spelling is looked at: bigger and nearer is better. */
function standingFrom(rider) {
  if (!rider) return (term) => term.weight / 1000;
  const kmPerLng = KM_PER_DEGREE * Math.cos((rider.lat * Math.PI) / 180);
  return (term) => {
    const north = (term.lat / 1000 - rider.lat) * KM_PER_DEGREE;
    const east = (term.lng / 1000 - rider.lng) * kmPerLng;
    return term.weight / 1000 - PULL * Math.log(1 + Math.sqrt(north * north + east * east) / PULL_FADES_KM);
  };
}

function offerByName({ indexes, ranking, standing }, words, { cost: baseCost = 0, isIn } = {}) {
  const typed = formsOf(words);
  const { skeleton } = typed;
  const limit = costLimit(typed);
  // One or two consonants begin so many names that the vowels must fit too.
  const isShort = skeleton.length < 3;
  // Spelling is compared only when the least that a match can cost still leaves it a chance.
  const hasChance = (term, leastCost) =>
    standing(term) - baseCost - leastCost > ranking.floor && (!isIn || isIn(term.place));
  const offer = (term, mistakes, extra = 0) => {
    if (mistakes <= limit) ranking.offer(term.place, standing(term) - baseCost - mistakes - extra);
  };

  for (const index of indexes) {
    for (const term of index.withSkeleton(skeleton)) {
      if (hasChance(term, 0)) offer(term, wholeNameCost(typed, term, 0));
    }
  }
  for (const index of indexes) {
    for (const term of index.beginningLike(skeleton)) {
      if (
        hasChance(term, UNFINISHED_COST) &&
        term.spelling.length > typed.spelling.length &&
        (isShort ? term.key.startsWith(typed.key) : term.skeleton.startsWith(skeleton))
      ) {
        offer(term, 2 * beginningCost(typed, term), unfinishedCost(typed, term));
      }
    }
  }
  if (limit < WRONG_CONSONANT_COST) return;
  for (const near of nearSkeletons(skeleton)) {
    for (const index of indexes) {
      for (const term of index.withSkeleton(near)) {
        if (hasChance(term, WRONG_CONSONANT_COST)) offer(term, wholeNameCost(typed, term, 1));
      }
    }
  }
}

/** Tries the words as one name, and as a name followed by its block, district or state. */
function offerEveryReading(search, words, cost) {
  offerByName(search, words, { cost });
  for (let at = Math.max(1, words.length - MOST_AREA_WORDS); at < words.length; at++) {
    const isIn = areaTest(words.slice(at));
    offerByName(search, words.slice(0, at), { cost: cost + AREA_COST, isIn });
  }
}

/** The places of `indexes` that best fit what was typed, leaving out the `hidden` ones. */
export function searchPlaces(indexes, { text, rider, limit, hidden }) {
  const search = { indexes, ranking: createRanking(limit, hidden), standing: standingFrom(rider) };
  const typed = plainWords(text.replace(SPACE_IN_PIN, "").replace(JUNCTION, " jn"));
  const pin = typed.find((word) => /^\d{6}$/.test(word));
  const words = typed.filter((word) => word !== pin).slice(0, MOST_WORDS);
  const inPin = indexes.flatMap((index) => index.withPin(pin));

  if (words.length > 0 && !STUCK_KEY.test(text)) {
    // After a name, a PIN code says where to look.
    if (inPin.length > 0) search.standing = standingFrom(inPin[0].place);
    offerEveryReading(search, words, 0);
    const bare = words.filter((word) => !FILLER.has(word));
    if (bare.length > 0 && bare.length < words.length) offerEveryReading(search, bare, DROPPED_WORD_COST);
  }
  if (search.ranking.places().length === 0) {
    for (const term of inPin) search.ranking.offer(term.place, search.standing(term));
  }
  return search.ranking.places();
}
