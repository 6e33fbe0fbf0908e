import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { PinPicker } from '../../map';

export function PinField({ control }) {
  const { field: lat } = useController({ control, name: 'proposedLat' });
  const { field: lon } = useController({ control, name: 'proposedLon' });
  const pin = lat.value === null ? null : { lat: lat.value, lon: lon.value };
  return (
    <View style={styles.field}>
      <Text variant="strong">Where is it?</Text>
      <PinPicker
        value={pin}
        onChange={point => {
          lon.onChange(point.lon);
          lat.onChange(point.lat);
        }}
      />
      <Text role="status" variant="small" tone="secondaryText">
        {pin
          ? 'Pin placed. Its position is sent with the report.'
          : 'Tap the map to place the pin.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
