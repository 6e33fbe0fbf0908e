import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, MenuRow, Notice, SectionLabel } from '../../../components';
import { GUTTER } from '../../../theme';
import { showPlaceOnMap, showPointOnMap } from '../../map';
import { PlaceRow } from '../../place';

const ADDRESS_ZOOM = 16;

const CONTENT = {
  heading: ({ title }) => <SectionLabel>{title}</SectionLabel>,
  bestMatch: ({ place }) => (
    <Notice
      tone="warning"
      message={`Best match: ${place.name}, which is not independent.`}
      action={{ label: 'See why', onPress: () => showPlaceOnMap(place) }}
    />
  ),
  address: ({ address: { label, lat, lon } }) => (
    <MenuRow
      icon="map-marker"
      title={label}
      onPress={() => showPointOnMap({ lat, lon, zoom: ADDRESS_ZOOM })}
    />
  ),
  place: ({ place, miles }) => (
    <PlaceRow
      place={place}
      miles={miles}
      onPress={() => showPlaceOnMap(place)}
    />
  ),
};

const renderItem = ({ item }) => (
  <View style={styles.item}>{CONTENT[item.type](item)}</View>
);

export function ResultList({ items, query, closingAction }) {
  const list = useRef(null);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListFooterComponent={
        closingAction && (
          <View style={styles.item}>
            <Button {...closingAction} />
          </View>
        )
      }
      // Better matches arrive at the top and must not land out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      // In a browser any scroll counts as a drag, and would blur the field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
