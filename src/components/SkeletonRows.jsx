import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Card } from './Card';

export function SkeletonRows({ count = 5 }) {
  const fill = { backgroundColor: useTheme().colors.hairline };
  return (
    <View role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.disc, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill]} />
            <View style={[styles.line, styles.short, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  disc: { width: 44, height: 44, borderRadius: 22 },
  lines: { flex: 1, gap: 8 },
  line: { width: '70%', height: 12, borderRadius: 6 },
  short: { width: '40%' },
});
