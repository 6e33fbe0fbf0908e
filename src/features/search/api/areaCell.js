import { cellId } from '../../../../domain/cells';
import { queryClient } from '../../../api/client';
import { fetchPackedCell } from '../../place';

const keyOf = cell => ['searchCell', cellId(cell)];

async function fetchUnlessTooFull(cell) {
  try {
    return await fetchPackedCell(cell);
  } catch (error) {
    if (error.response?.status === 413 && cell.level > 0) return null;
    throw error;
  }
}

/**
 * A coarse cell's places, or null when it holds too many for one answer. These
 * cells stay in memory, so they never evict the ones saved for offline use.
 */
export const fetchAreaCell = cell =>
  queryClient.fetchQuery({
    queryKey: keyOf(cell),
    queryFn: () => fetchUnlessTooFull(cell),
    staleTime: 60_000,
    gcTime: 15 * 60_000,
    structuralSharing: false,
  });

/** As `fetchAreaCell`, from memory alone; undefined if it was never fetched. */
export const rememberedAreaCell = cell => queryClient.getQueryData(keyOf(cell));
