import { useSelector } from 'react-redux';
import { rankByDistance } from '../../../../domain/distance';
import { EmptyState, Screen } from '../../../components';
import { showPlaceOnMap } from '../../map';
import { PlaceList } from '../../place';

export function SavedScreen() {
  const saved = useSelector(state => state.watched.saved);
  const position = useSelector(state => state.location.position);
  return (
    <Screen title="Saved places" scroll={false}>
      <PlaceList
        rows={
          position
            ? rankByDistance(saved, position)
            : saved.map(place => ({ place }))
        }
        onOpen={showPlaceOnMap}
        empty={
          <EmptyState
            icon="bookmark-o"
            title="Nothing saved yet"
            message="Tap Save on a place’s card, and the map will tell you if it changes hands. The list stays on this device."
          />
        }
      />
    </Screen>
  );
}
