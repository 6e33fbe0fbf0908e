import { useNavigation } from '@react-navigation/native';
import { MenuRow, SectionLabel, SkeletonRows, Text } from '../../../components';
import { categoryOf } from '../../../../domain/categories';
import { usePicks } from '../hooks/usePicks';
import { countPicks } from '../wording';
import { LoadFailure } from './LoadFailure';

export function EarlyCategories({ isUnlocked }) {
  const navigation = useNavigation();
  const picks = usePicks();
  const categories = picks.data?.earlyCategories;
  const openPicks = () => navigation.popTo('Home', { screen: 'Picks' });
  return (
    <>
      <SectionLabel>Early recommendations</SectionLabel>
      {picks.isPending && <SkeletonRows count={2} />}
      <LoadFailure query={picks} />
      {categories?.length === 0 && (
        <Text tone="secondaryText">
          No category has early picks right now. Members see each new one first.
        </Text>
      )}
      {categories?.map(({ categoryId, count }) => (
        <MenuRow
          key={categoryId}
          icon={isUnlocked ? 'unlock' : 'lock'}
          tone={isUnlocked ? 'accent' : 'neutral'}
          title={categoryOf({ categoryId }).plural}
          subtitle={`${countPicks(count)} ${isUnlocked ? 'unlocked' : 'for members'}`}
          onPress={isUnlocked ? openPicks : undefined}
        />
      ))}
    </>
  );
}
