import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { cellId, cellsCovering } from '../../../../domain/cells';
import { isUnreachable, queryClient } from '../../../api/client';
import { showFailure } from '../../../components';
import { cellQuery, savedAnswerQuery } from '../../place';
import { cellFeatures, clusterFeatures, collection } from '../data/features';
import { isInView, passesFilter } from '../data/visibility';
import { positionOf } from '../data/taps';
import { clusterLevel, PINS_ZOOM } from '../data/zooms';
import { addAsLoaded, replaceWhenLoaded, useCells } from './useCells';

const clustersQuery = (cell, categoryId) =>
  savedAnswerQuery(
    `/clusters?bbox=${cellId(cell)}${categoryId ? `&category=${categoryId}` : ''}`,
    body => body.clusters,
  );

/** What the map draws for a view, under a filter of `{ showsFlagged, categoryId }`. */
export function useMapContent(view, filter) {
  const enabled = useIsFocused();
  const isClose = view?.zoom >= PINS_ZOOM;
  const cells = useCells(
    isClose
      ? cellsCovering(view.box).map(cell => ({ ...cellQuery(cell), enabled }))
      : [],
    addAsLoaded,
  );
  // Counts load up close too, so that zooming out has something to show.
  const counts = useCells(
    view
      ? cellsCovering(view.box, clusterLevel(view.zoom)).map(cell => ({
          ...clustersQuery(cell, filter.categoryId),
          enabled,
        }))
      : [],
    replaceWhenLoaded,
  );

  const error = cells.error ?? counts.error;
  useEffect(() => {
    if (!error || isUnreachable(error)) return;
    showFailure('Could not load the map', error, () =>
      queryClient.refetchQueries({ queryKey: ['saved'], type: 'active' }),
    );
  }, [error]);

  const places = useMemo(
    () => [].concat(...cells.shown.values()),
    [cells.shown],
  );
  const pins = useMemo(
    () => collection([].concat(...[...cells.shown.values()].map(cellFeatures))),
    [cells.shown],
  );
  const clusters = useMemo(
    () =>
      collection(
        clusterFeatures([...counts.shown.values()].flat(), filter.showsFlagged),
      ),
    [counts.shown, filter.showsFlagged],
  );

  const { isLoading } = isClose ? cells : counts;
  const emptiness = useMemo(() => {
    if (!view || isLoading || error) return null;
    const inView = isInView(view.box);
    const isDrawn = isClose
      ? places.some(place => passesFilter(place, filter) && inView(place))
      : clusters.features.map(positionOf).some(inView);
    if (isDrawn) return null;
    const isFiltered =
      filter.categoryId ||
      (isClose ? places : [...counts.shown.values()].flat()).some(inView);
    return isFiltered ? 'filtered' : 'nothing';
  }, [view, isLoading, error, isClose, places, clusters, counts.shown, filter]);

  return {
    places,
    pins,
    clusters,
    isLoading,
    emptiness,
    hasPins: !(isClose && isLoading) || cells.shown.size > 0,
  };
}
