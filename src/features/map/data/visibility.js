import { boxContains, splitAtAntimeridian } from '../../../../domain/cells.js';
import { isFlagged } from '../../../../domain/statuses.js';

export const passesFilter = (place, { showsFlagged, categoryId }) =>
  (showsFlagged || !isFlagged(place.ownershipStatus)) &&
  (!categoryId || place.categoryId === categoryId);

export function isInView(box) {
  const parts = splitAtAntimeridian(box);
  return point => parts.some(part => boxContains(part, point));
}

export function placesInView(places, box, filter) {
  const inView = isInView(box);
  return places.filter(place => inView(place) && passesFilter(place, filter));
}
