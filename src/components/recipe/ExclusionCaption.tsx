import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/ui';
import { useExcludedNames } from '@/hooks/useExcludedNames';

/** Renders nothing unless the user excludes one of the foods `ids` or what they contain. */
export function ExclusionCaption({ ids }: { ids: readonly string[] }) {
  const { t } = useTranslation();
  const name = useExcludedNames()(ids);
  return name ? (
    <Caption variant="captionStrong" color="accent">
      {t('recipe.contains', { name })}
    </Caption>
  ) : null;
}
