import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, tone = 'text', ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={styles.centred} {...props}>
      <View
        style={[styles.centred, styles.disc, { backgroundColor: colors.well }]}
      >
        <Icon name={icon} size={15} tone={tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 36, height: 36, borderRadius: 18 },
});
