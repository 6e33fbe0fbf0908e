import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Touchable } from './buttons/Touchable';
import { Icon } from './Icon';
import { Text } from './Text';

/** One of several `options`, each `{ value, label }`. */
export function Choice({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              {
                backgroundColor: isChosen ? colors.accentTint : colors.card,
                borderColor: isChosen ? colors.accent : colors.hairline,
              },
            ]}
          >
            <Icon
              name={isChosen ? 'check-circle' : 'circle-thin'}
              tone={isChosen ? 'accent' : 'secondaryText'}
            />
            <Text
              variant="strong"
              tone={isChosen ? 'accent' : 'text'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: 14,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
