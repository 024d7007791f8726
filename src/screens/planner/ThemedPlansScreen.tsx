import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ThemedPlanSummary } from '@domain/plans/responses';
import { QueryView, StateView } from '@/components/feedback';
import {
  BackHeader,
  Card,
  CardList,
  Column,
  Row,
  Screen,
} from '@/components/layout';
import { AppText, Button, Picture, Touchable } from '@/components/ui';
import { useThemedPlans } from '@/hooks/useThemedPlans';
import { spacing } from '@/theme';
import type { PlannerRoutes, ScreenProps } from '@/types/navigation';

function ThemedPlanCard({
  plan,
  onPress,
}: {
  plan: ThemedPlanSummary;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <Row style={styles.pictures}>
          {plan.thumbnailUrls.map(url => (
            <Picture key={url} path={url} style={styles.picture} />
          ))}
        </Row>
        <Column gap="xs" style={styles.text}>
          <AppText variant="heading">{plan.title}</AppText>
          <AppText variant="secondary" color="quietText">
            {plan.description}
          </AppText>
          <AppText variant="captionStrong" color="brand">
            {t('planner.dayCount', { count: plan.days })}
          </AppText>
        </Column>
      </Card>
    </Touchable>
  );
}

export function ThemedPlansScreen({
  navigation,
}: ScreenProps<PlannerRoutes, 'ThemedPlans'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader title={t('planner.themedPlans')} />
      <QueryView query={useThemedPlans()}>
        {({ items }) => (
          <CardList
            data={items}
            renderItem={({ item }) => (
              <ThemedPlanCard
                plan={item}
                onPress={() =>
                  navigation.navigate('ThemedPlan', { id: item.id })
                }
              />
            )}
            ListEmptyComponent={
              <StateView icon="book" title={t('planner.noThemedPlans')}>
                <Button
                  variant="outline"
                  label={t('common.goBack')}
                  onPress={navigation.goBack}
                />
              </StateView>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  pictures: { gap: 2 },
  picture: { flex: 1, height: 116 },
  text: { padding: spacing.md },
});
