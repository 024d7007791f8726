import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Reloads the queries whose key starts with `rootKey` whenever the screen shows. */
export function useRefetchOnFocus(rootKey: string): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: [rootKey] });
    }, [queryClient, rootKey]),
  );
}
