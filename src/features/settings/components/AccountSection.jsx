import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../../api/client';
import { MenuRow, Notice, showFailure, showToast } from '../../../components';
import { forgetSession, signOut, useSession } from '../../session';
import { membershipSummary, useMembership } from '../../membership';
import { openLink } from '../../place';
import { DeletionPrompt } from './DeletionPrompt';

export function AccountSection() {
  const navigation = useNavigation();
  const { user } = useSession();
  const { data: membership } = useMembership();
  const [promptedUserId, setPromptedUserId] = useState(null);

  const deletion = useMutation({
    mutationFn: async () => (await api.delete('/me')).data,
    async onSuccess() {
      await forgetSession();
      showToast({ title: 'Your account was deleted.' });
    },
    onError: error =>
      showFailure('Account not deleted', error, () => deletion.mutate()),
  });

  if (!user) {
    return (
      <>
        {deletion.data?.billingContinues && (
          <Notice
            tone="warning"
            icon="exclamation-triangle"
            message="Your account is gone, but the store will keep billing you until you cancel there."
            action={{
              label: 'Cancel in store',
              onPress: () => openLink(deletion.data.manageUrl),
            }}
          />
        )}
        <MenuRow
          icon="user"
          title="Sign in"
          subtitle="The map works without an account"
          onPress={() => navigation.navigate('SignIn')}
        />
      </>
    );
  }

  return (
    <>
      <MenuRow
        icon="heart"
        title="Manage membership"
        subtitle={membershipSummary(membership)}
        onPress={() => navigation.navigate('Membership')}
      />
      <MenuRow
        icon="sign-out"
        tone="neutral"
        title="Sign out"
        subtitle={user.email}
        onPress={() => signOut()}
      />
      {promptedUserId === user.id ? (
        <DeletionPrompt
          membership={membership}
          isDeleting={deletion.isPending}
          onDelete={() => deletion.mutate()}
          onKeep={() => setPromptedUserId(null)}
        />
      ) : (
        <MenuRow
          icon="trash"
          tone="danger"
          title="Delete account"
          subtitle="Removes it for good"
          onPress={() => setPromptedUserId(user.id)}
        />
      )}
    </>
  );
}
