import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components';

export function MapUnavailable({ reason }) {
  return (
    <View style={styles.middle}>
      <EmptyState
        icon="map-o"
        title="The map cannot be drawn"
        message={`${reason} Search and top lists still work.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center' },
});
