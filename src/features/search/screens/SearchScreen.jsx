import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { parseQuery } from '../../../../domain/search';
import { useOnline } from '../../../api/useOnline';
import {
  EmptyState,
  OfflineNotice,
  Screen,
  SkeletonRows,
} from '../../../components';
import { GUTTER } from '../../../theme';
import { ResultList } from '../components/ResultList';
import { SearchField } from '../components/SearchField';
import { useAddresses } from '../hooks/useAddresses';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { resultItems } from '../resultItems';

function NoResults({ hasQuery, isLoading, reportAction }) {
  if (!hasQuery) {
    return (
      <EmptyState
        icon="search"
        title="Search within 25 miles of the map"
        message="Try a name, a type such as “bakery”, or a street."
      />
    );
  }
  if (isLoading) return <SkeletonRows />;
  return (
    <EmptyState
      icon="search"
      title="No matches — try a broader word."
      action={reportAction}
    />
  );
}

export function SearchScreen({ navigation }) {
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed);
  const isOnline = useOnline();
  const showsFlagged = useSelector(state => state.preferences.showsFlagged);
  const { rows, isLoading: isLoadingPlaces } = usePlaceSearch(text);
  const { addresses, isLoading: isLoadingAddresses } = useAddresses(text);

  const hasQuery = parseQuery(text).length > 0;
  const items = hasQuery ? resultItems({ rows, addresses, showsFlagged }) : [];
  const reportAction = isOnline && {
    label: 'Report a missing place',
    kind: 'secondary',
    onPress: () =>
      navigation.navigate('Report', { missing: true, name: text.trim() }),
  };

  return (
    <Screen title="Search" scroll={false}>
      <View style={styles.top}>
        <SearchField
          value={typed}
          onChange={setTyped}
          isBusy={hasQuery && isLoadingPlaces}
        />
        {!isOnline && <OfflineNotice />}
      </View>
      {items.length > 0 ? (
        <ResultList items={items} query={text} closingAction={reportAction} />
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.empty}
        >
          <NoResults
            hasQuery={hasQuery}
            isLoading={isLoadingPlaces || isLoadingAddresses}
            reportAction={reportAction}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { padding: GUTTER, paddingBottom: 8, gap: 10 },
  empty: { padding: GUTTER },
});
