import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '../../../components';
import { GUTTER, useTheme } from '../../../theme';

const TITLE = 'Discard this report?';

/** Asks before the screen is left with a draft in it. */
export function DiscardPrompt({ hasDraft }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [heldAction, holdAction] = useState(null);
  usePreventRemove(hasDraft, ({ data }) => holdAction(data.action));
  if (!heldAction) return null;

  const stay = () => holdAction(null);
  return (
    <Modal transparent aria-label={TITLE} onRequestClose={stay}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="title">
            {TITLE}
          </Text>
          <Text tone="secondaryText">It has not been sent.</Text>
          <Button label="Keep editing" onPress={stay} />
          <Button
            kind="danger"
            label="Discard"
            onPress={() => {
              stay();
              navigation.dispatch(heldAction);
            }}
          />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
  },
  dialog: { width: '100%', maxWidth: 360, padding: 20, gap: 12 },
});
