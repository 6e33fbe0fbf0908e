import { errorMessage } from '../../../api/client';
import { Notice } from '../../../components';

export function LoadFailure({ query }) {
  if (!query.isError) return null;
  return (
    <Notice
      tone="warning"
      icon="exclamation-triangle"
      message={errorMessage(query.error)}
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}
