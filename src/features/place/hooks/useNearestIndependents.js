import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { cellAt, WORLD } from '../../../../domain/cells';
import { rankByDistance } from '../../../../domain/distance';
import { isFlagged } from '../../../../domain/statuses';
import { cachedPlaces } from '../api/cachedPlaces';
import { nearestQuery } from '../api/cells';

/**
 * The nearest independents of a category as `{ place, miles }` rows. The server
 * learns only the origin's cell. Without its answer, cached places stand in.
 */
export function useNearestIndependents(origin, categoryId, limit) {
  const nearest = useQuery(nearestQuery(cellAt(origin), categoryId));
  const isPartial = nearest.isError && !nearest.data;
  const cached = useQuery({
    queryKey: ['cachedIndependents', categoryId],
    queryFn: async () =>
      (await cachedPlaces(WORLD)).filter(
        place =>
          place.categoryId === categoryId && !isFlagged(place.ownershipStatus),
      ),
    enabled: isPartial,
    gcTime: 0,
  });
  const places = isPartial ? cached.data : nearest.data;
  const { lat, lon } = origin;
  const rows = useMemo(
    () => places && rankByDistance(places, { lat, lon }, limit),
    [places, lat, lon, limit],
  );
  return { rows, error: nearest.error, retry: nearest.refetch };
}
