import { FIELDS, NAME_COST } from './fields.js';
import { isStreetType } from './streets.js';
import { EXACT_COST, isLooseMatch } from './words.js';

// Sets of query words are bit masks: bit n stands for the nth word.
function countWords(mask) {
  let count = 0;
  for (let rest = mask; rest > 0; rest >>= 1) count += rest & 1;
  return count;
}

/** For each phrase, the query words that match one of its telling words. */
function findHits(matchesByWord, phraseCount) {
  const hits = new Uint16Array(phraseCount);
  matchesByWord.forEach((matches, position) => {
    for (let m = 0; m < matches.length; m++) {
      const { phrases } = matches[m].entry;
      for (let p = 0; p < phrases.length; p++) {
        hits[phrases[p].id] |= 1 << position;
      }
    }
  });
  return hits;
}

const onlyExact = matches => matches.filter(({ cost }) => cost === EXACT_COST);

/** The known streets that a query such as "k st" spells out in full. */
function streetsNamed(query, matchesByWord) {
  if (query.length < 2 || !isStreetType(query[query.length - 1].typed)) {
    return [];
  }
  return matchesByWord
    .map(matches =>
      onlyExact(matches).flatMap(({ entry }) =>
        entry.phrases.concat(entry.fillerIn),
      ),
    )
    .reduce((kept, next) => {
      const alsoIn = new Set(next);
      return kept.filter(phrase => alsoIn.has(phrase));
    })
    .filter(phrase => phrase.field === FIELDS.street);
}

/**
 * One query word's cheapest cost for each list of slots that it reaches through
 * phrases. A category's terms share one list, which is thus walked only once.
 */
function costsOfPhrases(matches, position, hits) {
  const costBySlots = new Map();
  function consider({ id, field, size, slots }, spellingCost) {
    const isWhole = countWords(hits[id]) >= size;
    // "marlos" is a little like the "mart" of "mini mart", which is no reason
    // to list every corner store.
    if (field.isCategory && !isWhole && isLooseMatch(spellingCost)) {
      return;
    }
    const cost = spellingCost + (isWhole ? field.wholeCost : field.partCost);
    costBySlots.set(slots, Math.min(cost, costBySlots.get(slots) ?? cost));
  }

  const otherWords = ~(1 << position);
  for (let m = 0; m < matches.length; m++) {
    const { entry, cost } = matches[m];
    const { phrases, fillerIn } = entry;
    for (let p = 0; p < phrases.length; p++) consider(phrases[p], cost);
    // Filler counts only beside a telling word, so that "oak street" does not
    // find the Oak Bakery on Elm Street.
    for (let p = 0; p < fillerIn.length; p++) {
      if (hits[fillerIn[p].id] & otherWords) consider(fillerIn[p], cost);
    }
  }
  return costBySlots;
}

/** Adds up, word by word, the cheapest cost at which each place matches. */
function createTally(slotCount, wordCount) {
  const wordsMatched = new Uint8Array(slotCount);
  const latestCost = new Uint16Array(slotCount);
  const costs = new Uint16Array(slotCount);
  const slots = [];

  function credit(members, cost, position) {
    const isLastWord = position === wordCount - 1;
    for (let i = 0, end = members.length; i < end; i++) {
      const slot = members[i];
      const matched = wordsMatched[slot];
      if (matched < position) continue;
      if (matched === position) {
        wordsMatched[slot] = position + 1;
        costs[slot] += cost;
        latestCost[slot] = cost;
        if (isLastWord) slots.push(slot);
      } else if (cost < latestCost[slot]) {
        costs[slot] -= latestCost[slot] - cost;
        latestCost[slot] = cost;
      }
    }
  }
  return { credit, slots, costs };
}

/** The `slots` of places that match every word, and `costs` indexed by slot. */
export function matchPlaces(query, { vocabulary, phraseCount, slotCount }) {
  const matchesByWord = query.map(vocabulary.lookUp);
  const hits = findHits(matchesByWord, phraseCount);
  const streets = streetsNamed(query, matchesByWord);
  const { credit, slots, costs } = createTally(slotCount, query.length);

  function creditNames(matches, position) {
    for (let m = 0; m < matches.length; m++) {
      const { entry, cost } = matches[m];
      credit(entry.namedSlots, cost + NAME_COST, position);
    }
  }

  matchesByWord.forEach((matches, position) => {
    if (streets.length > 0) {
      // The query is read strictly: "k st" is not Circle K, a "st"ore.
      creditNames(onlyExact(matches), position);
      for (const street of streets) credit(street.slots, NAME_COST, position);
    } else {
      creditNames(matches, position);
      costsOfPhrases(matches, position, hits).forEach((cost, members) =>
        credit(members, cost, position),
      );
    }
  });
  return { slots, costs };
}
