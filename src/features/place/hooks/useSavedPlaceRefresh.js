import { useQueries } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { cellAt, cellId } from '../../../../domain/cells';
import { cellQuery } from '../api/cells';

const RECHECK_MS = 6 * 60 * 60 * 1000;

/** Refreshes the cells that hold saved places, so a sale is noticed from afar. */
export function useSavedPlaceRefresh(enabled) {
  const saved = useSelector(state => state.watched.saved);
  const cells = new Map(
    saved.map(place => [cellId(cellAt(place)), cellAt(place)]),
  );
  useQueries({
    queries: [...cells.keys()].sort().map(id => ({
      ...cellQuery(cells.get(id)),
      enabled,
      staleTime: RECHECK_MS,
      notifyOnChangeProps: [],
    })),
  });
}
