import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Cell, StackingRow } from '@/components/layout';
import { Button, Picture } from '@/components/ui';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { radius } from '@/theme';

interface PhotoFieldProps {
  value: string | null;
  isCatalogue: boolean;
  onChange: (imageUrl: string | null) => void;
}

export function PhotoField({ value, isCatalogue, onChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const photoUpload = usePhotoUpload(isCatalogue, onChange);
  return (
    <StackingRow gap="lg">
      <Picture path={value} style={styles.picture} />
      <Cell>
        <Button
          variant="outline"
          icon="image"
          label={value ? t('recipeForm.changePhoto') : t('recipeForm.addPhoto')}
          isBusy={photoUpload.isPending}
          onPress={photoUpload.mutate}
        />
        {value ? (
          <Button
            variant="plain"
            label={t('recipeForm.removePhoto')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Cell>
    </StackingRow>
  );
}

const styles = StyleSheet.create({
  picture: { width: 104, height: 104, borderRadius: radius.card },
});
