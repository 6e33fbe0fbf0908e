import { api } from '../../../api/client';
import { useAccountQuery } from './useAccountQuery';

const fetchMembership = async () => (await api.get('/me')).data.membership;

export const useMembership = () =>
  useAccountQuery('membership', fetchMembership, { needsUser: true });
