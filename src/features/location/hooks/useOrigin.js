import { useSelector } from 'react-redux';
import { boxAround } from '../../../../domain/distance';

export const US_CENTRE = { lat: 39.8283, lon: -98.5795 };

const VIEW_BEFORE_MAP = {
  centre: US_CENTRE,
  zoom: 14,
  box: boxAround(US_CENTRE, 0.5),
};

export const useMapView = () =>
  useSelector(state => state.map.view ?? VIEW_BEFORE_MAP);

/** Where distances are measured from: the device, else the map's centre. */
export function useOrigin() {
  const position = useSelector(state => state.location.position);
  const origin = useSelector(
    state => position ?? (state.map.view ?? VIEW_BEFORE_MAP).centre,
  );
  return { origin, fromDevice: position !== null };
}
