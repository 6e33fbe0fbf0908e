import { QueryClient } from '@tanstack/react-query';
import axios from 'axios';
import { API_URL } from '../config';

export const api = axios.create({ baseURL: API_URL, timeout: 15_000 });

export const isUnreachable = error => error?.code === 'ERR_NETWORK';

/** The server understood and said no, so the same request would fail again. */
export const isRefusal = error => error?.response?.status < 500;

export function errorMessage(error) {
  if (isUnreachable(error)) return 'You are offline. Check your connection.';
  if (error?.code === 'ECONNABORTED')
    return 'The server took too long to answer.';
  return error?.response?.data?.error?.message ?? 'Something went wrong.';
}

// 'always' makes offline requests fail instead of pausing, so screens can say so.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error.response?.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});
