import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';

export function MenuRow({ icon, tone, title, subtitle, ...props }) {
  return (
    <Card style={styles.row} {...props}>
      <IconDisc icon={icon} tone={tone} size={38} />
      <View style={styles.copy}>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {props.onPress && <Icon name="angle-right" size={22} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: 12,
    paddingVertical: 12,
  },
  copy: { flex: 1 },
});
