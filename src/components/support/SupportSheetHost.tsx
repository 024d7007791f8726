import { useAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { SheetHeader, TallSheet } from '@/components/sheets';
import { useShakeForSupport } from '@/hooks/useShakeForSupport';
import { supportContextAtom } from '@/store/atoms/overlays';
import { SupportForm } from './SupportForm';

export function SupportSheetHost() {
  const { t } = useTranslation();
  const [context, setContext] = useAtom(supportContextAtom);
  useShakeForSupport();
  if (!context) {
    return null;
  }
  const title = t('support.title');
  const closeSheet = () => setContext(null);
  return (
    <TallSheet title={title} onClose={closeSheet}>
      <SheetHeader title={title} onClose={closeSheet} />
      <SupportForm {...context} onClose={closeSheet} />
    </TallSheet>
  );
}
