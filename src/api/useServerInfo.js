import { useQuery } from '@tanstack/react-query';
import { api } from './client';

/** `{ sample, standIns }`, both absent until the server has answered. */
export function useServerInfo() {
  const { data } = useQuery({
    queryKey: ['health'],
    queryFn: async () => (await api.get('/health')).data,
    staleTime: 60_000,
  });
  return data ?? {};
}
