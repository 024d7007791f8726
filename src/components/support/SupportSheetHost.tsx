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
  const dismissSheet = () => setContext(null);
  return (
    <TallSheet title={title} onClose={dismissSheet}>
      <SheetHeader title={title} onClose={dismissSheet} />
      <SupportForm {...context} onClose={dismissSheet} />
    </TallSheet>
  );
}
