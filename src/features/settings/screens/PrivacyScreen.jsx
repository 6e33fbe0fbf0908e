import { StyleSheet, View } from 'react-native';
import { Card, IconDisc, Screen, Text } from '../../../components';
import { PRIVACY_TOPICS } from '../data/privacyTopics';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {PRIVACY_TOPICS.map(({ icon, title, text }) => (
        <Card key={title}>
          <View style={styles.heading}>
            <IconDisc icon={icon} size={38} />
            <Text
              role="heading"
              aria-level={2}
              variant="strong"
              style={styles.title}
            >
              {title}
            </Text>
          </View>
          <Text tone="secondaryText">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
