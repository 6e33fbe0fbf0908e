import { useDispatch, useSelector } from 'react-redux';
import { placeSaved, placeUnsaved } from '../../../store/slices/watchedSlice';

export function useSaving(place) {
  const dispatch = useDispatch();
  const isSaved = useSelector(state =>
    state.watched.saved.some(({ id }) => id === place.id),
  );
  return {
    isSaved,
    toggleSaved: () => dispatch((isSaved ? placeUnsaved : placeSaved)(place)),
  };
}
