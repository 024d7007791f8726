import { useAtomValue } from 'jotai';
import { Chip } from '@/components/ui';
import { useFilterLabels } from '@/hooks/useFilterLabels';
import { appliedFiltersAtom } from '@/store/atoms/filters';

export function FilterChips({ onPress }: { onPress: () => void }) {
  const labels = useFilterLabels(useAtomValue(appliedFiltersAtom));
  return labels.map(label => (
    <Chip key={label} isSelected label={label} onPress={onPress} />
  ));
}
