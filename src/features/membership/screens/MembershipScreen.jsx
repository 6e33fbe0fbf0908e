import { Screen, SkeletonRows } from '../../../components';
import { useSession } from '../../session';
import { Checkout } from '../components/Checkout';
import { EarlyCategories } from '../components/EarlyCategories';
import { LoadFailure } from '../components/LoadFailure';
import { StatusCard } from '../components/StatusCard';
import { useMembership } from '../hooks/useMembership';

export function MembershipScreen() {
  const { user } = useSession();
  const query = useMembership();
  const membership = query.data;
  return (
    <Screen title="Membership">
      <LoadFailure query={query} />
      {user && query.isPending && <SkeletonRows count={1} />}
      {(!user || membership) && <StatusCard membership={membership} />}
      <Checkout membership={membership} />
      <EarlyCategories isUnlocked={Boolean(membership?.hasAccess)} />
    </Screen>
  );
}
