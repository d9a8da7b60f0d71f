import { useQuery } from '@tanstack/react-query';

import { createQueryKey } from '../../api/queryKeys';
import { fetchAudience, fetchTopPosts } from './api';

const QUERY_META = { invalidateOn: ['audience.updated'] };

export function useAudience() {
  return useQuery({
    queryKey: createQueryKey('audience'),
    queryFn: ({ signal }) => fetchAudience(signal),
    meta: QUERY_META,
  });
}

export function useTopPosts(sort) {
  return useQuery({
    queryKey: createQueryKey('posts', sort),
    queryFn: ({ signal }) => fetchTopPosts(sort, signal),
    meta: QUERY_META,
  });
}
