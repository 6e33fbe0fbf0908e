import { StyleSheet, View } from 'react-native';
import {
  changeBanner,
  ownershipCaveat,
  ownershipFacts,
  SOURCE_KINDS,
  spellDate,
  STATUS_LABELS,
} from '../../../../domain/ownershipWording';
import { Icon, Text, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { openLink } from '../api/openLink';
import { STATUS_LOOKS } from '../data/statusLooks';

function SourceLine({ source: { sourceType, sourceName, url, retrievedAt } }) {
  const Line = url ? Touchable : View;
  return (
    <Line
      style={styles.source}
      {...(url && { role: 'link', onPress: () => openLink(url) })}
    >
      <View style={styles.grow}>
        <Text
          variant="small"
          tone={url ? 'accent' : 'text'}
          style={styles.medium}
        >
          Source: {sourceName}
        </Text>
        <Text variant="small" tone="secondaryText">
          {[SOURCE_KINDS[sourceType], retrievedAt && spellDate(retrievedAt)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {Boolean(url) && <Icon name="external-link" tone="accent" size={14} />}
    </Line>
  );
}

export function OwnershipBlock({ place }) {
  const { colors } = useTheme();
  const { icon, tone } = STATUS_LOOKS[place.ownershipStatus];
  const isKnown = place.ownershipStatus !== 'independent_unverified';
  const tint = isKnown ? colors[`${tone}Tint`] : undefined;
  const banner = changeBanner(place);
  const caveat = ownershipCaveat(place);
  return (
    <View
      role="group"
      aria-label="Ownership"
      style={[styles.block, { borderColor: tint ?? colors.hairline }]}
    >
      <View
        style={[
          styles.head,
          isKnown && styles.tintedHead,
          { backgroundColor: tint },
        ]}
      >
        <View style={styles.status}>
          <Icon name={icon} tone={tone} size={18} />
          <Text
            variant="strong"
            tone={isKnown ? tone : 'text'}
            style={styles.grow}
          >
            {STATUS_LABELS[place.ownershipStatus]}
          </Text>
        </View>
        {banner && <Text variant="heading">{banner}</Text>}
      </View>
      <View style={styles.body}>
        {caveat && (
          <Text variant="small" tone="secondaryText">
            {caveat}
          </Text>
        )}
        {ownershipFacts(place).map(({ label, value }) => (
          <View key={label} style={styles.fact}>
            <Text tone="secondaryText" style={styles.factLabel}>
              {label}
            </Text>
            <Text variant="strong" style={styles.grow}>
              {value}
            </Text>
          </View>
        ))}
        {place.sources.map((source, index) => (
          <SourceLine key={index} source={source} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: 16, borderWidth: 1.5, overflow: 'hidden' },
  head: { paddingHorizontal: 14, paddingTop: 12, gap: 4 },
  tintedHead: { paddingBottom: 12, marginBottom: 4 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  body: { paddingHorizontal: 14, paddingVertical: 6, gap: 5 },
  fact: { flexDirection: 'row', gap: 10 },
  factLabel: { minWidth: 72 },
  source: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 3,
  },
  grow: { flex: 1 },
  medium: { fontWeight: '600' },
});
