import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { dietaryRulesAtom } from '@/store/atoms/filters';
import { useRuntime } from './useRuntime';

export function useArticles() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['articles'],
    queryFn: api.articles.listArticles,
  });
}

export function useArticle(id: string) {
  const { api } = useRuntime();
  const rules = useAtomValue(dietaryRulesAtom);
  return useQuery({
    queryKey: ['article', id, rules],
    queryFn: () => api.articles.getArticle(id, rules),
  });
}
