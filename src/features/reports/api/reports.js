import { api, queryClient } from '../../../api/client';

export const myReportsQuery = userId => ({
  queryKey: ['reports', userId],
  queryFn: async () => (await api.get('/reports/mine')).data.reports,
  enabled: Boolean(userId),
});

export async function sendReport(report) {
  await api.post('/reports', report);
  queryClient.invalidateQueries({ queryKey: ['reports'] });
}
