import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  destinationChosen,
  placeSelected,
} from '../../../store/slices/mapSlice';
import { SHEET_RADIUS } from '../../../theme';

// Room for the map's attribution, which has to stay in sight.
const MAP_STRIP = 40;

const sheetHeights = room => ({
  resting: Math.round(Math.min(room * 0.6, 430 + SHEET_RADIUS)),
  expanded: room - MAP_STRIP,
});

/**
 * Which sheet lies over the map: the selected place's card, else a `panel` of
 * kind 'list', 'legend' or 'choice'. Closing a card returns to the list.
 */
export function useMapSheets(room) {
  const dispatch = useDispatch();
  const selected = useSelector(state => state.map.selected);
  const [panel, setPanel] = useState(null);
  const [expandedSheet, setExpandedSheet] = useState(null);
  const openSheet = selected?.id ?? panel?.kind;

  const sheetProps = {
    heights: sheetHeights(room),
    isExpanded: openSheet === expandedSheet,
    onExpandedChange: expands => setExpandedSheet(expands ? openSheet : null),
    onClose() {
      setExpandedSheet(null);
      if (selected) dispatch(placeSelected(null));
      else setPanel(null);
    },
  };

  function open(place) {
    if (panel?.kind !== 'list') setPanel(null);
    dispatch(placeSelected(place));
    dispatch(destinationChosen({ lat: place.lat, lon: place.lon }));
  }

  return { panel, setPanel, openSheet, sheetProps, open };
}
