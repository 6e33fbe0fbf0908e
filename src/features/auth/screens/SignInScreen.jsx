import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useOnline } from '../../../api/useOnline';
import { Button, IconDisc, Notice, Screen, Text } from '../../../components';
import { FixedTheme, useTheme } from '../../../theme';
import { EmailForm } from '../components/EmailForm';
import { GoogleButton } from '../components/GoogleButton';
import { useSignIn } from '../hooks/useSignIn';

function OrRule() {
  const line = [styles.line, { backgroundColor: useTheme().colors.hairline }];
  return (
    <View style={styles.rule}>
      <View style={line} />
      <Text tone="secondaryText">or</Text>
      <View style={line} />
    </View>
  );
}

export function SignInScreen() {
  const [isNew, setNew] = useState(false);
  const isOnline = useOnline();
  const { signIn, pendingRoute, refusal, clearRefusal } = useSignIn();
  const emailRoute = isNew ? 'signup' : 'signin';
  const disabled = !isOnline || pendingRoute !== null;

  return (
    <FixedTheme value="dark">
      <StatusBar barStyle="light-content" />
      <Screen title={isNew ? 'Create an account' : 'Sign in'}>
        <View style={styles.welcome}>
          <IconDisc icon="map-marker" size={52} />
          <Text tone="secondaryText" style={styles.fill}>
            An account lets you report mistakes and become a member. The map
            works without one.
          </Text>
        </View>
        {!isOnline && (
          <Notice
            tone="warning"
            message="You are offline. Signing in needs a connection."
          />
        )}
        <EmailForm
          isNew={isNew}
          refusal={refusal}
          busy={pendingRoute === emailRoute}
          disabled={disabled}
          onSubmit={credentials => signIn(emailRoute, credentials)}
        />
        <Button
          kind="plain"
          label={isNew ? 'I already have an account' : 'Create an account'}
          disabled={pendingRoute !== null}
          onPress={() => {
            clearRefusal();
            setNew(!isNew);
          }}
        />
        <OrRule />
        <GoogleButton
          busy={pendingRoute === 'google'}
          disabled={disabled}
          onProof={proof => signIn('google', proof)}
        />
      </Screen>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 8,
  },
  fill: { flex: 1 },
  rule: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1, height: 1 },
});
