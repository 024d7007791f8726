import { useTranslation } from 'react-i18next';
import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/** Lets the user pick a photo, and passes its address on the server to `onUploaded`. */
export function usePhotoUpload(
  isCatalogue: boolean,
  onUploaded: (imageUrl: string) => void,
) {
  const { t } = useTranslation();
  const { api, device } = useRuntime();
  const { showToast } = useFeedback();
  return useAction(async () => {
    const image = await device
      .pickPhoto()
      .catch(() => showToast(t('recipeForm.photoFailed')));
    if (image) {
      const { uploadPicture } = isCatalogue ? api.editor : api.recipes;
      onUploaded((await uploadPicture(image)).imageUrl);
    }
  });
}
