// Code that the browser downloads after the first pins. A phone has it all.
// No two deferred modules may share a library, or Expo loads it at launch.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../api/client';
import { showToast } from './toasts';

const queries = [];

export const loadDeferredModules = () =>
  queries.forEach(query => queryClient.prefetchQuery(query));

/** Returns a function that gives a stand-in for one of the module's components. */
export function deferredModule(id, load) {
  const query = {
    queryKey: ['code', id],
    queryFn: load,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  };
  queries.push(query);

  return (name, placeholder = null) =>
    function Deferred(props) {
      const { data: exports, error, refetch } = useQuery(query);
      useEffect(() => {
        if (!error) return;
        showToast({
          title: 'Could not load this part of the app',
          message: 'Check your connection, or reload the page.',
          action: { label: 'Retry', onPress: refetch },
        });
      }, [error, refetch]);
      const Component = exports?.[name];
      return Component ? <Component {...props} /> : placeholder;
    };
}
