import { boxContains } from '../../../domain/cells.js';

// A file with no bounds reaches a little past its outermost shops.
const MARGIN_DEGREES = 0.02;
const VARIED_CATEGORIES = 4;

/** The area and the kinds of business that a file speaks for. */
export class Reach {
  #hull = [180, 90, -180, -90];
  #categories = new Set();

  add({ lat, lon, categoryId }) {
    const [west, south, east, north] = this.#hull;
    this.#hull = [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ];
    this.#categories.add(categoryId);
  }

  of({ bounds, sceneryCount, isCitySized }) {
    return {
      box:
        bounds ??
        this.#hull.map(
          (edge, index) =>
            edge + (index < 2 ? -MARGIN_DEGREES : MARGIN_DEGREES),
        ),
      categories: [...this.#categories],
      // Streets mark a whole map, as against a query for some kinds of shop.
      isWholeMap: sceneryCount > 0 || !isCitySized,
    };
  }
}

/**
 * Whether a place's absence from a file means that it is gone. A query that
 * lacks a whole category never asked for it, unless that was one lone shop.
 */
export function isWithinReach(
  { box, categories, isWholeMap },
  facts,
  { isLastOfKind = false } = {},
) {
  if (!boxContains(box, facts)) return false;
  return (
    isWholeMap ||
    categories.includes(facts.categoryId) ||
    (isLastOfKind && categories.length >= VARIED_CATEGORIES)
  );
}
