import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../session';

/**
 * A query kept apart for each account. Tabs stay mounted, so it refreshes
 * whenever its screen comes back into view.
 */
export function useAccountQuery(name, queryFn, { needsUser = false } = {}) {
  const { user, isRestoring } = useSession();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [name, user?.id ?? null],
    queryFn,
    enabled: isFocused && !isRestoring && (Boolean(user) || !needsUser),
  });
}
