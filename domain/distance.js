export const EARTH_RADIUS_MILES = 3958.8;
export const METRES_PER_MILE = 1609.344;
export const TOP_LIST_LENGTH = 50;
export const RADIANS = Math.PI / 180;

export function milesBetween(from, to) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export const metresBetween = (from, to) =>
  milesBetween(from, to) * METRES_PER_MILE;

export const formatMiles = miles => `${miles.toFixed(1)} mi`;

/** The smallest box around a circle. Its longitudes may run past ±180°. */
export function boxAround({ lat, lon }, miles) {
  const angle = miles / EARTH_RADIUS_MILES;
  const south = lat - angle / RADIANS;
  const north = lat + angle / RADIANS;
  if (south <= -90 || north >= 90) {
    return [-180, Math.max(south, -90), 180, Math.min(north, 90)];
  }
  const reach = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  return [lon - reach, south, lon + reach, north];
}

/** `{ place, miles }` rows, nearest first. Ids break ties, so order is stable. */
export function rankByDistance(places, origin, limit = Infinity) {
  return places
    .map(place => ({ place, miles: milesBetween(origin, place) }))
    .sort((a, b) => a.miles - b.miles || (a.place.id < b.place.id ? -1 : 1))
    .slice(0, limit);
}
