import { useEffect, useMemo, useState } from 'react';
import { cellAt } from '../../../../domain/cells';
import { searchScope } from '../../../../domain/search';
import { isUnreachable } from '../../../api/client';
import { useOnline } from '../../../api/useOnline';
import { showFailure } from '../../../components';
import { useMapView, useOrigin } from '../../location';
import { createAreaLoader } from '../areaLoader';

/** `{ rows, isLoading }` around the map; rows improve as more cells arrive. */
export function usePlaceSearch(text) {
  const view = useMapView();
  const { origin } = useOrigin();
  const isOnline = useOnline();
  // The area is fixed on opening: the map cannot be moved from this screen.
  const [scope] = useState(() => searchScope(view));
  const [loader] = useState(() =>
    createAreaLoader({ mapCell: cellAt(view.centre), scope }),
  );
  // A new object for each arrival, which is what makes the search run again.
  const [loaded, setLoaded] = useState({
    search: loader.search,
    isDone: false,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const publish = isDone => setLoaded({ search: loader.search, isDone });
    async function load() {
      if (signal.aborted) return;
      const failure = await loader.load({
        signal,
        onProgress: () => publish(false),
      });
      if (signal.aborted) return;
      publish(true);
      if (failure && !isUnreachable(failure)) {
        showFailure('Some places could not be searched', failure, load);
      }
    }
    load();
    return () => controller.abort();
  }, [loader, isOnline]);

  const { lat, lon } = origin;
  const rows = useMemo(
    () => loaded.search(text, { origin: { lat, lon }, scope }),
    [loaded, text, lat, lon, scope],
  );
  return { rows, isLoading: !loaded.isDone };
}
