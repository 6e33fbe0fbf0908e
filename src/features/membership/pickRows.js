import { categoryById } from '../../../domain/categories';
import { rankByDistance } from '../../../domain/distance';

export const categoryName = categoryId =>
  categoryById(categoryId)?.plural ?? 'Other';

/** A heading per category, then its picks; nearest first at both levels. */
export function pickRows(recommendations, origin) {
  const byPlace = new Map(recommendations.map(pick => [pick.placeId, pick]));
  const places = recommendations.map(pick => pick.place);
  const sections = new Map();
  for (const { place, miles } of rankByDistance(places, origin)) {
    const { id, categoryId, note } = byPlace.get(place.id);
    if (!sections.has(categoryId)) {
      const heading = categoryName(categoryId);
      sections.set(categoryId, [{ key: categoryId, heading }]);
    }
    sections.get(categoryId).push({ key: id, place, miles, note });
  }
  return [...sections.values()].flat();
}
