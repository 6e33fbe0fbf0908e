import { useQuery } from '@tanstack/react-query';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { errorMessage } from '../../../api/client';
import { EmptyState, Notice, Screen, SkeletonRows } from '../../../components';
import { GUTTER } from '../../../theme';
import { useSession } from '../../session';
import { myReportsQuery } from '../api/reports';
import { ReportCard } from '../components/ReportCard';

export function MyReportsScreen({ navigation }) {
  const { bottom } = useSafeAreaInsets();
  const { user, isRestoring } = useSession();
  const { data, error, isLoading, isRefetching, refetch } = useQuery(
    myReportsQuery(user?.id),
  );
  const retry = { label: 'Retry', onPress: () => refetch() };

  function emptyState() {
    if (isRestoring || isLoading) return <SkeletonRows count={3} />;
    if (!user) {
      return (
        <EmptyState
          icon="user-o"
          title="Sign in to see your reports"
          action={{
            label: 'Sign in',
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      );
    }
    return error ? (
      <EmptyState
        icon="exclamation-circle"
        title="Could not load your reports"
        message={errorMessage(error)}
        action={retry}
      />
    ) : (
      <EmptyState
        icon="flag-o"
        title="No reports yet"
        message="Open a place on the map and tap “Report a mistake”."
      />
    );
  }

  if (!data?.length) return <Screen title="My reports">{emptyState()}</Screen>;
  return (
    <Screen title="My reports" scroll={false}>
      {error && (
        <Notice
          tone="warning"
          message={errorMessage(error)}
          action={retry}
          style={styles.notice}
        />
      )}
      <FlatList
        tabIndex={0}
        data={data}
        keyExtractor={report => report.id}
        renderItem={({ item }) => <ReportCard report={item} />}
        refreshing={isRefetching}
        onRefresh={refetch}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: bottom + GUTTER },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER, gap: 10 },
  notice: { margin: GUTTER, marginBottom: 0 },
});
