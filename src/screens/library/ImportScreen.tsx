import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { importSchema } from '@domain/recipes/schemas';
import { ErrorNotice } from '@/components/feedback';
import { FormField } from '@/components/forms';
import { BackHeader, Screen, ScrollBody } from '@/components/layout';
import { AppText, Button } from '@/components/ui';
import { useImport } from '@/hooks/useImport';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type {
  LibraryRoutes,
  RootRoutes,
  ScreenProps,
} from '@/types/navigation';

export function ImportScreen({
  navigation,
}: ScreenProps<LibraryRoutes, 'Import'>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(importSchema, { url: '' });
  const pageImport = useImport();

  function openForm(parameters: RootRoutes['OwnRecipe']) {
    navigation.goBack();
    navigation.navigate('OwnRecipe', parameters);
  }
  const submitForm = handleSubmit(
    ({ url }) =>
      pageImport.isPending || pageImport.mutate(url, { onSuccess: openForm }),
  );

  return (
    <Screen>
      <BackHeader title={t('library.importTitle')} />
      <ScrollBody>
        <AppText color="quietText">{t('library.importDetail')}</AppText>
        <FormField
          control={control}
          name="url"
          label={t('library.address')}
          placeholder={t('library.addressPlaceholder')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorNotice error={pageImport.error} />
        <Button
          label={t('library.importRecipe')}
          isBusy={pageImport.isPending}
          onPress={submitForm}
        />
        <Button
          variant="plain"
          label={t('library.typeInstead')}
          onPress={() => openForm({ id: uuid.v4() })}
        />
      </ScrollBody>
    </Screen>
  );
}
