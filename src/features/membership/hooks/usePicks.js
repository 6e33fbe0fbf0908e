import { api } from '../../../api/client';
import { useAccountQuery } from './useAccountQuery';

const fetchPicks = async () => (await api.get('/recommendations')).data;

export const usePicks = () => useAccountQuery('picks', fetchPicks);
