import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '@/components/layout';
import { Caption } from '@/components/ui';
import { isPlusAtom } from '@/store/atoms/account';

const CARDS_PER_AD = 8;

export function isFollowedByAd(cardIndex: number): boolean {
  return (cardIndex + 1) % CARDS_PER_AD === 0;
}

/** Renders nothing for Plus and trial members. */
export function AdSlot({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  if (useAtomValue(isPlusAtom)) {
    return null;
  }
  return (
    <Card isFilled style={[styles.slot, style]}>
      <Caption>{t('common.advertisement')}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  slot: { minHeight: 96, alignItems: 'center', justifyContent: 'center' },
});
