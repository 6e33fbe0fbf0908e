import { Button, Card, Notice, Text } from '../../../components';
import { isBilledByAppStore } from '../../membership';
import { openLink } from '../../place';

export function DeletionPrompt({ membership, isDeleting, onDelete, onKeep }) {
  return (
    <Card role="alert">
      <Text variant="strong">Delete your account?</Text>
      <Text tone="secondaryText">
        This erases your e-mail address and sign-in, and ends any membership at
        once. Your reports are kept, with no link to you. It cannot be undone.
      </Text>
      {isBilledByAppStore(membership) && (
        <Notice
          tone="warning"
          icon="exclamation-triangle"
          message="Only you can stop App Store billing. Cancel there first."
          action={{
            label: 'Open App Store',
            onPress: () => openLink(membership.manageUrl),
          }}
        />
      )}
      <Button
        kind="secondary"
        label="Keep my account"
        disabled={isDeleting}
        onPress={onKeep}
      />
      <Button
        kind="danger"
        label="Delete for good"
        busy={isDeleting}
        onPress={onDelete}
      />
    </Card>
  );
}
