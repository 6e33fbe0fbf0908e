import {
  EXACT_COST,
  inexactCost,
  MIN_SIMILARITY,
  trigramsOf,
} from './words.js';

/**
 * The distinct words of everything indexed, found by trigram. Each entry lists
 * the slots of places with the word in their name, the shared phrases in which
 * it is telling, and those in which it is only filler.
 */
export function createVocabulary() {
  const entries = [];
  const entryByWord = new Map();
  const entryIdsByTrigram = new Map();

  function entryFor(word) {
    const known = entryByWord.get(word);
    if (known) return known;

    const trigrams = trigramsOf(word);
    for (let i = 0; i < trigrams.length; i++) {
      const ids = entryIdsByTrigram.get(trigrams[i]);
      if (ids) ids.push(entries.length);
      else entryIdsByTrigram.set(trigrams[i], [entries.length]);
    }
    const entry = {
      word,
      trigramCount: trigrams.length,
      namedSlots: [],
      phrases: [],
      fillerIn: [],
    };
    entries.push(entry);
    entryByWord.set(word, entry);
    return entry;
  }

  /** `{ entry, cost }` for each word that a query word matches. */
  function lookUp(queryWord) {
    const shared = new Uint8Array(entries.length);
    const candidates = [];
    const needed = Math.ceil(queryWord.trigrams.length * MIN_SIMILARITY);
    for (const trigram of queryWord.trigrams) {
      const ids = entryIdsByTrigram.get(trigram) ?? [];
      for (let i = 0; i < ids.length; i++) {
        if (++shared[ids[i]] === needed) candidates.push(ids[i]);
      }
    }

    const matches = [...queryWord.exactForms]
      .filter(word => entryByWord.has(word))
      .map(word => ({ entry: entryByWord.get(word), cost: EXACT_COST }));
    for (let i = 0; i < candidates.length; i++) {
      const entry = entries[candidates[i]];
      const cost = inexactCost(
        queryWord,
        entry.word,
        entry.trigramCount,
        shared[candidates[i]],
      );
      if (cost < Infinity && !queryWord.exactForms.has(entry.word)) {
        matches.push({ entry, cost });
      }
    }
    return matches;
  }

  return { entryFor, lookUp };
}
