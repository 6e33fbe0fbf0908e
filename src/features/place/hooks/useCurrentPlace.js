import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { cellAt } from '../../../../domain/cells';
import { api } from '../../../api/client';
import { cellQuery } from '../api/cells';

/** The newest record of a place that is already in hand, and whether it is gone. */
export function useCurrentPlace(known) {
  const { data: neighbours, dataUpdatedAt } = useQuery(
    cellQuery(cellAt(known)),
  );
  const inCell = useMemo(
    () => neighbours?.find(({ id }) => id === known.id),
    [neighbours, known.id],
  );
  // A place that left its cell was either moved or removed.
  const lookup = useQuery({
    queryKey: ['place', known.id],
    queryFn: async () => (await api.get(`/places/${known.id}`)).data.place,
    enabled: dataUpdatedAt > 0 && !inCell,
  });
  const found = inCell ?? lookup.data;
  return {
    place: found?.updatedAt >= known.updatedAt ? found : known,
    isRemoved: !inCell && lookup.error?.response?.status === 404,
  };
}
