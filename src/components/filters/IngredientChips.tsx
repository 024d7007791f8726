import { useTranslation } from 'react-i18next';
import { listUnique, toggleItem } from '@domain/collections';
import { Column, Row } from '@/components/layout';
import { AppText, Chip } from '@/components/ui';
import { useFeedback } from '@/hooks/useFeedback';
import { useIngredientName } from '@/hooks/useIngredientName';
import { capitalizeText } from '@/i18n/formatText';
import { IngredientAutocomplete } from './IngredientAutocomplete';

interface IngredientChipsProps {
  label: string;
  ids: string[];
  /** The profile's exclusions, which a filter cannot remove. */
  lockedIds?: readonly string[];
  /** Ids that another control already shows. */
  hiddenIds?: readonly string[];
  onChange: (ids: string[]) => void;
  onPendingChange?: (isPending: boolean) => void;
}

/** A set of ingredients: autocomplete adds one, and its chip removes it. */
export function IngredientChips({
  label,
  ids,
  lockedIds = [],
  hiddenIds = [],
  onChange,
  onPendingChange,
}: IngredientChipsProps) {
  const { t } = useTranslation();
  const getName = useIngredientName();
  const { showToast } = useFeedback();
  const shownIds = ids.filter(id => !hiddenIds.includes(id));

  function renderChip(id: string) {
    const name = capitalizeText(getName(id));
    const lockedMessage = t('filters.locked', { name });
    return lockedIds.includes(id) ? (
      <Chip
        key={id}
        isSelected
        icon="lock"
        label={name}
        aria-label={lockedMessage}
        onPress={() => showToast(lockedMessage)}
      />
    ) : (
      <Chip
        key={id}
        icon="x"
        label={name}
        aria-label={t('common.removeNamed', { name })}
        onPress={() => onChange(toggleItem(ids, id))}
      />
    );
  }

  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <IngredientAutocomplete
        onPendingChange={onPendingChange}
        label={t('filters.addIngredient')}
        onSelect={({ id }) => onChange(listUnique([...ids, id]))}
      />
      {shownIds.length > 0 && <Row wrap>{shownIds.map(renderChip)}</Row>}
    </Column>
  );
}
