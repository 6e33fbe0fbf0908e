import { useState } from 'react';
import { categoryById } from '../../../../domain/categories';
import { TOP_LIST_LENGTH } from '../../../../domain/distance';
import { errorMessage, isUnreachable } from '../../../api/client';
import {
  EmptyState,
  Notice,
  OfflineNotice,
  Screen,
  SkeletonRows,
  Text,
} from '../../../components';
import { LocationPrompt, useOrigin } from '../../location';
import { showPlaceOnMap } from '../../map';
import { PlaceList, useNearestIndependents } from '../../place';

export function TopListScreen({ navigation, route }) {
  const category = categoryById(route.params.categoryId);
  const { origin, fromDevice } = useOrigin();
  // Opening a row moves the map, which must not reshuffle this list.
  const [firstOrigin] = useState(origin);
  const { rows, error, retry } = useNearestIndependents(
    fromDevice ? origin : firstOrigin,
    category.id,
    TOP_LIST_LENGTH,
  );

  const retrying = { label: 'Retry', onPress: () => retry() };
  const header = (
    <>
      <LocationPrompt withoutLocation="Sorted by distance from the map center." />
      {isUnreachable(error) && <OfflineNotice action={retrying} />}
      {error && !isUnreachable(error) && (
        <Notice
          icon="wifi"
          message={`${errorMessage(error)} Showing saved places.`}
          action={retrying}
        />
      )}
      {fromDevice && rows?.length > 0 && (
        <Text variant="small" tone="secondaryText">
          Independents, nearest to you first
        </Text>
      )}
    </>
  );
  const nothingListed = error ? (
    <EmptyState
      icon="wifi"
      title="None saved on this device"
      message="The list fills in once the server answers."
    />
  ) : (
    <EmptyState
      icon="map-marker"
      title="No independents of this kind on the map yet"
      message="If you know one, tell us where it is."
      action={{
        label: 'Report a missing place',
        onPress: () => navigation.navigate('Report', { missing: true }),
      }}
    />
  );
  return (
    <Screen title={category.plural} scroll={false}>
      <PlaceList
        rows={rows ?? []}
        header={header}
        empty={rows ? nothingListed : <SkeletonRows />}
        onOpen={showPlaceOnMap}
      />
    </Screen>
  );
}
