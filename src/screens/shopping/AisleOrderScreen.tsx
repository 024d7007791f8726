import { useAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import type { Aisle } from '@domain/ingredients/aisles';
import {
  BackHeader,
  Column,
  Row,
  Screen,
  ScrollBody,
} from '@/components/layout';
import { AppText, IconButton, MenuGroup } from '@/components/ui';
import { aisleOrderAtom } from '@/store/atoms/settings';

export function AisleOrderScreen() {
  const { t } = useTranslation();
  const [aisles, setAisles] = useAtom(aisleOrderAtom);

  function moveAisle(aisle: Aisle, newIndex: number) {
    const others = aisles.filter(other => other !== aisle);
    setAisles([...others.slice(0, newIndex), aisle, ...others.slice(newIndex)]);
  }

  return (
    <Screen>
      <BackHeader title={t('shopping.orderAisles')} />
      <ScrollBody>
        <AppText color="quietText">{t('shopping.orderDetail')}</AppText>
        <MenuGroup>
          {aisles.map((aisle, index) => {
            const name = t(`aisles.${aisle}`);
            return (
              <Row key={aisle} gap="xs">
                <Column fill>
                  <AppText maxFontSizeMultiplier={1.6}>{name}</AppText>
                </Column>
                <IconButton
                  icon="arrow-up"
                  size={20}
                  color="brand"
                  label={t('shopping.moveUp', { name })}
                  disabled={index === 0}
                  onPress={() => moveAisle(aisle, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  size={20}
                  color="brand"
                  label={t('shopping.moveDown', { name })}
                  disabled={index === aisles.length - 1}
                  onPress={() => moveAisle(aisle, index + 1)}
                />
              </Row>
            );
          })}
        </MenuGroup>
      </ScrollBody>
    </Screen>
  );
}
