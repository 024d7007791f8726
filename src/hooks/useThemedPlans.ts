import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { indexById } from '@domain/collections';
import { resolveMeals } from '@domain/plans/plannedMeals';
import { dietaryRulesAtom } from '@/store/atoms/filters';
import { selectedWeekAtom } from '@/store/atoms/weeks';
import { useRuntime } from './useRuntime';

export function useThemedPlans() {
  const { api } = useRuntime();
  const rules = useAtomValue(dietaryRulesAtom);
  return useQuery({
    queryKey: ['themedPlans', rules],
    queryFn: () => api.plans.listThemedPlans(rules),
  });
}

export function useThemedPlan(id: string) {
  const { api } = useRuntime();
  const query = {
    ...useAtomValue(dietaryRulesAtom),
    weekStart: useAtomValue(selectedWeekAtom),
  };
  return useQuery({
    queryKey: ['themedPlan', id, query],
    async queryFn() {
      const plan = await api.plans.getThemedPlan(id, query);
      return {
        ...plan,
        ...resolveMeals(plan.entries, indexById(plan.recipes), []),
      };
    },
  });
}
