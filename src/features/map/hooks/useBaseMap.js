import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  cellId,
  cellsCovering,
  MAX_CELL_LEVEL,
} from '../../../../domain/cells';
import { api } from '../../../api/client';
import { collection } from '../data/features';
import { PINS_ZOOM } from '../data/zooms';
import { replaceWhenLoaded, useCells } from './useCells';

const MAIN_ROADS = { zoom: 9, level: 3 };
const COUNTRY_CELLS = [-1, 0].map(x => ({ level: MAX_CELL_LEVEL, x, y: 0 }));

const fetchFeatures = async cell =>
  (await api.get(`/basemap?bbox=${cellId(cell)}`)).data.features;

const townQuery = cell => ({
  queryKey: ['basemap', cellId(cell)],
  queryFn: () => fetchFeatures(cell),
  staleTime: Infinity,
  structuralSharing: false,
});

function townCells(view) {
  if (!view || view.zoom < MAIN_ROADS.zoom) return [];
  return cellsCovering(view.box, view.zoom >= PINS_ZOOM ? 0 : MAIN_ROADS.level);
}

/** The sources of the browser's base map. With no view, it loads nothing. */
export function useBaseMap(view) {
  const { shown, isLoading } = useCells(
    townCells(view).map(townQuery),
    replaceWhenLoaded,
  );
  const { data: states } = useQuery({
    queryKey: ['basemap', 'country'],
    queryFn: async () =>
      (await Promise.all(COUNTRY_CELLS.map(fetchFeatures))).flat(),
    enabled: view !== null && !isLoading,
    staleTime: Infinity,
    structuralSharing: false,
  });
  const country = useMemo(() => collection(states ?? []), [states]);
  const town = useMemo(() => collection([...shown.values()].flat()), [shown]);
  return { country, town };
}
