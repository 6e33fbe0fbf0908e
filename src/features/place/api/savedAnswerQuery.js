import { api, queryClient } from '../../../api/client';
import { readAnswer, saveAnswer } from './deviceCache';

const FRESH_MS = 30_000;

/**
 * Query options for a public answer that shows at once from the device, and is
 * then replaced, whole, by the server's. `onFresh` sees only the server's.
 */
export function savedAnswerQuery(url, parse, onFresh) {
  const queryKey = ['saved', url];
  const known = () => queryClient.getQueryData(queryKey);

  async function queryFn() {
    // The request leaves first, so that the disk never reorders requests.
    const [response, saved] = await Promise.allSettled([
      api.get(url, { responseType: 'text' }),
      readAnswer(url).then(text => {
        if (text && !known()) {
          queryClient.setQueryData(queryKey, parse(JSON.parse(text)), {
            updatedAt: 0,
          });
        }
        return text;
      }),
    ]);
    if (response.reason) throw response.reason;
    const text = response.value.data;
    const data = (text === saved.value && known()) || parse(JSON.parse(text));
    saveAnswer(url, text);
    onFresh?.(data);
    return data;
  }

  return { queryKey, queryFn, staleTime: FRESH_MS, structuralSharing: false };
}
