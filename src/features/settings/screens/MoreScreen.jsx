import { useNavigation } from '@react-navigation/native';
import { MenuRow, Screen, SkeletonRows } from '../../../components';
import { useSession } from '../../session';
import { membershipSummary, useMembership } from '../../membership';

export function MoreScreen() {
  const navigation = useNavigation();
  const { user, isRestoring } = useSession();
  const { data: membership } = useMembership();
  const open = route => () => navigation.navigate(route);
  return (
    <Screen title="More" back={false}>
      {isRestoring ? (
        <SkeletonRows count={1} />
      ) : (
        <MenuRow
          icon="user"
          title={user ? 'Your account' : 'Sign in'}
          subtitle={user?.email ?? 'To report mistakes or become a member'}
          onPress={open(user ? 'Settings' : 'SignIn')}
        />
      )}
      <MenuRow
        icon="bookmark"
        title="Saved places"
        subtitle="Hear when one changes hands"
        onPress={open('Saved')}
      />
      <MenuRow
        icon="flag"
        title="My reports"
        subtitle="What you sent, and the reviewer’s reply"
        onPress={open('MyReports')}
      />
      <MenuRow
        icon="heart"
        title="Membership"
        subtitle={membershipSummary(membership)}
        onPress={open('Membership')}
      />
      <MenuRow
        icon="cog"
        title="Settings"
        subtitle="Theme, privacy and data credits"
        onPress={open('Settings')}
      />
    </Screen>
  );
}
