import { categoryById } from '../categories.js';
import { foldedWords } from '../text.js';
import { FIELDS } from './fields.js';
import { matchPlaces } from './matching.js';
import { addPosition, bestMatches, createPositions } from './ranking.js';
import { distinctiveWords, splitHouseNumber } from './streets.js';
import { createVocabulary } from './vocabulary.js';
import { parseQuery } from './words.js';

// People add these to any kind of business: "pizza shop", "hardware store".
const KIND_FILLERS = ['shop', 'store', 'place'];

// A category's first terms describe all its places ("gym", "fitness"); later
// ones only some ("yoga"), so places with the word in their name rank higher.
const SYNONYM_COUNT = 3;

/**
 * A growing index from words to the slots of places: directly for names, and
 * otherwise through a phrase (a street, a kind of business) that is folded
 * once, however many places share it. Hot loops in this folder count by hand,
 * since iterators are slow on a phone's interpreter.
 */
export function createPlaceIndex() {
  const vocabulary = createVocabulary();
  const places = [];
  const positions = createPositions();
  const slotById = new Map();
  let phraseCount = 0;

  function addPhrase(field, words, fillers, slots) {
    const phrase = { id: phraseCount++, field, size: words.length, slots };
    for (let i = 0; i < words.length; i++) {
      vocabulary.entryFor(words[i]).phrases.push(phrase);
    }
    for (let i = 0; i < fillers.length; i++) {
      vocabulary.entryFor(fillers[i]).fillerIn.push(phrase);
    }
  }

  /** Files slots under a text, indexing the text the first time it is seen. */
  function filer(indexText) {
    const slotsByText = new Map();
    return (text, slot) => {
      const known = slotsByText.get(text);
      if (known) {
        known.push(slot);
      } else {
        const slots = [slot];
        slotsByText.set(text, slots);
        indexText(text, slots);
      }
    };
  }

  const plainFiler = (field, fillers = []) =>
    filer((text, slots) => addPhrase(field, foldedWords(text), fillers, slots));
  const fileHouse = plainFiler(FIELDS.house);
  const fileKeyword = plainFiler(FIELDS.keyword, KIND_FILLERS);
  const fileStreet = filer((street, slots) => {
    const words = foldedWords(street);
    const distinctive = distinctiveWords(words);
    const fillers = words.filter(word => !distinctive.includes(word));
    addPhrase(FIELDS.street, distinctive, fillers, slots);
  });
  const fileCategory = filer((id, slots) => {
    const category = categoryById(id);
    if (!category) return; // A newer server may know more categories.
    [category.label, ...category.searchTerms].forEach((term, position) => {
      const field = position <= SYNONYM_COUNT ? 'category' : 'speciality';
      addPhrase(FIELDS[field], foldedWords(term), KIND_FILLERS, slots);
    });
  });

  return {
    /** Adds a place, in place of any earlier record with its id. */
    add(place) {
      const earlier = slotById.get(place.id);
      if (earlier !== undefined) places[earlier] = null;
      const slot = places.push(place) - 1;
      slotById.set(place.id, slot);
      addPosition(positions, place);

      const name = foldedWords(place.name);
      for (let i = 0; i < name.length; i++) {
        vocabulary.entryFor(name[i]).namedSlots.push(slot);
      }
      fileCategory(place.categoryId, slot);
      for (let i = 0; i < place.keywords.length; i++) {
        fileKeyword(place.keywords[i], slot);
      }
      if (place.street) {
        const { house, street } = splitHouseNumber(place.street);
        fileStreet(street, slot);
        if (house) fileHouse(house, slot);
      }
    },

    /** Removes this very record, but not a newer one that has replaced it. */
    remove(place) {
      const slot = slotById.get(place.id);
      if (places[slot] === place) places[slot] = null;
    },

    /** The best `{ place, cost, miles }` in `scope`, by cost, then distance. */
    search(text, { origin, scope }) {
      const query = parseQuery(text);
      if (query.length === 0) return [];
      const matches = matchPlaces(query, {
        vocabulary,
        phraseCount,
        slotCount: places.length,
      });
      return bestMatches(matches, { places, positions, origin, scope });
    },
  };
}
