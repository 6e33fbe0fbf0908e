import { useMemo } from 'react';
import { rankByDistance } from '../../../../domain/distance';
import { EmptyState, Sheet } from '../../../components';
import { useOrigin } from '../../location';
import { PlaceList } from '../../place';
import { showPointOnMap } from '../api/showOnMap';
import { placesInView } from '../data/visibility';
import { PINS_ZOOM } from '../data/zooms';

export function InViewSheet({ view, places, filter, onOpen, ...sheetProps }) {
  const { origin, fromDevice } = useOrigin();
  const isClose = view?.zoom >= PINS_ZOOM;
  const rows = useMemo(
    () =>
      isClose
        ? rankByDistance(placesInView(places, view.box, filter), origin)
        : [],
    [isClose, places, view, filter, origin],
  );
  const zoomIn = {
    label: 'Zoom in',
    onPress: () =>
      showPointOnMap({ ...origin, ...view?.centre, zoom: PINS_ZOOM + 1 }),
  };
  return (
    <Sheet
      title="Places in view"
      subtitle={
        rows.length > 0 &&
        `${rows.length.toLocaleString('en-US')}, nearest ${fromDevice ? 'to you' : 'the map center'} first`
      }
      scroll={false}
      {...sheetProps}
    >
      <PlaceList
        rows={rows}
        onOpen={onOpen}
        empty={
          isClose ? (
            <EmptyState
              icon="map-marker"
              title="No places in view"
              message="Move the map, or change the filters."
            />
          ) : (
            <EmptyState
              icon="search-plus"
              title="Too far out to list places"
              action={zoomIn}
            />
          )
        }
      />
    </Sheet>
  );
}
