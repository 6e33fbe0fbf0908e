import { metresBetween } from '../../../../domain/distance.js';
import { passesFilter } from './visibility.js';

// Closer than this, two pins overlap even at the last zoom.
const SAME_SPOT_METRES = 3;

export const positionOf = ({ geometry }) => ({
  lon: geometry.coordinates[0],
  lat: geometry.coordinates[1],
});

export const nearestFeature = (features, point) =>
  features.reduce((best, feature) =>
    metresBetween(point, positionOf(feature)) <
    metresBetween(point, positionOf(best))
      ? feature
      : best,
  );

/** The tapped place first, then the others that stand on the same spot. */
export function placesAtSpot(id, places, filter) {
  const tapped = places.find(place => place.id === id);
  if (!tapped) return [];
  const others = places.filter(
    place =>
      Math.abs(place.lat - tapped.lat) < 0.0001 &&
      place !== tapped &&
      passesFilter(place, filter) &&
      metresBetween(place, tapped) <= SAME_SPOT_METRES,
  );
  return [tapped, ...others];
}
