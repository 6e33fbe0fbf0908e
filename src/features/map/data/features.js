// Places and counts as the GeoJSON that both map engines draw.
import { categoryOf } from '../../../../domain/categories.js';

const MARKS = { chain: 'chain', private_equity: 'pe' };
// Someone who turns the toggle on wants to see the red badges first.
const PE_PRIORITY = 4;

export const collection = features => ({ type: 'FeatureCollection', features });

export const pointFeature = ({ lat, lon }, properties = {}) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties,
});

export function placeFeature(place, rank = 0) {
  const { id: category, group } = categoryOf(place);
  const mark = MARKS[place.ownershipStatus];
  return pointFeature(place, {
    id: place.id,
    name: place.name,
    category,
    pin: mark ? `${category}-${mark}` : category,
    tint: mark ?? group,
    flagged: mark !== undefined,
    rank,
  });
}

const featuresByCell = new WeakMap();

/**
 * A cell's pins, made once. Where icons collide the lower rank is drawn. Each
 * category counts up from zero, so restaurants never crowd out the one bookshop.
 */
export function cellFeatures(places) {
  if (!featuresByCell.has(places)) {
    const seen = {};
    const features = places.map(place => {
      const rank = (seen[place.categoryId] = (seen[place.categoryId] ?? 0) + 1);
      return placeFeature(
        place,
        place.ownershipStatus === 'private_equity' ? rank / PE_PRIORITY : rank,
      );
    });
    featuresByCell.set(places, features);
  }
  return featuresByCell.get(places);
}

const clusterCount = (cluster, showsFlagged) =>
  cluster.independent +
  (showsFlagged ? cluster.chain + cluster.privateEquity : 0);

export const clusterFeatures = (clusters, showsFlagged) =>
  clusters
    .map(cluster =>
      pointFeature(cluster, { count: clusterCount(cluster, showsFlagged) }),
    )
    .filter(feature => feature.properties.count > 0);
