import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type { Page } from '@domain/api/types';
import { indexById } from '@domain/collections';

// In screen heights. Early loading keeps fast scrolling from reaching the end.
const PRELOAD_DISTANCE = 4;

function mergePages<Result extends Page<{ id: string }>>({
  pages,
}: InfiniteData<Result>): Result {
  // A record that is published between two pages would otherwise appear twice.
  const items = [...indexById(pages.flatMap(page => page.items)).values()];
  return { ...pages[0], items } as Result;
}

/** Merges pages into one result. Spread `listProps` on the list to page endlessly. */
export function usePagedQuery<Result extends Page<{ id: string }>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Result>,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    select: mergePages<Result>,
  });
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } =
    query;
  return {
    data,
    error,
    isFetching,
    refetch,
    listProps: {
      onEndReachedThreshold: PRELOAD_DISTANCE,
      onEndReached: () =>
        hasNextPage && fetchNextPage({ cancelRefetch: false }),
    },
  };
}
