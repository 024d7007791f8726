import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Button, Picture } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useRuntime } from '@/hooks/useRuntime';
import { radius } from '@/theme';

interface PhotoFieldProps {
  value: string | null;
  isCatalogue: boolean;
  onChange: (imageUrl: string | null) => void;
}

export function PhotoField({ value, isCatalogue, onChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { api, device } = useRuntime();
  const { showToast } = useFeedback();
  const upload = useAction(async () => {
    const image = await device
      .pickPhoto()
      .catch(() => showToast(t('recipeForm.photoFailed')));
    if (image) {
      const { uploadPicture } = isCatalogue ? api.editor : api.recipes;
      onChange((await uploadPicture(image)).imageUrl);
    }
  });
  return (
    <Row gap="lg">
      <Picture path={value} style={styles.picture} />
      <Column fill>
        <Button
          variant="outline"
          icon="image"
          label={value ? t('recipeForm.changePhoto') : t('recipeForm.addPhoto')}
          isBusy={upload.isPending}
          onPress={upload.mutate}
        />
        {value ? (
          <Button
            variant="plain"
            label={t('recipeForm.removePhoto')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: 104, height: 104, borderRadius: radius.card },
});
