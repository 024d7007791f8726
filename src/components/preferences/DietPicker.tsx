import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { DIETS, type Diet } from '@domain/recipes/diet';
import { RadioCard } from '@/components/forms';
import { Column } from '@/components/layout';
import { AppText, Decoration, Icon } from '@/components/ui';
import { radius, spacing } from '@/theme';
import salmonImage from '../../../assets/images/salmon.webp';
import shakshukaImage from '../../../assets/images/shakshuka.webp';
import tofuBowlImage from '../../../assets/images/tofu-bowl.webp';

const IMAGES = {
  vegetarian: shakshukaImage,
  vegan: tofuBowlImage,
  flexitarian: salmonImage,
};

export function DietPicker({
  value,
  onChange,
}: {
  value: Diet;
  onChange: (diet: Diet) => void;
}) {
  const { t } = useTranslation();
  return (
    <Column gap="md" role="radiogroup" aria-label={t('filters.diet')}>
      {DIETS.map(diet => (
        <RadioCard
          key={diet}
          isSelected={diet === value}
          onPress={() => onChange(diet)}
          style={styles.card}>
          <Decoration>
            <Image aria-hidden source={IMAGES[diet]} style={styles.image} />
          </Decoration>
          <Column fill>
            <AppText variant="large">{t(`diets.${diet}.name`)}</AppText>
            <AppText variant="secondary" color="quietText">
              {t(`diets.${diet}.detail`)}
            </AppText>
          </Column>
          <Icon
            name={diet === value ? 'check-circle' : 'circle'}
            size={24}
            color={diet === value ? 'brand' : 'outline'}
          />
        </RadioCard>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 86, height: 86, borderRadius: radius.control },
});
