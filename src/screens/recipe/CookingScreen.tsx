import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scaleLines } from '@domain/recipes/scaling';
import type { Recipe } from '@domain/recipes/types';
import { Pager } from '@/components/cooking/Pager';
import { StepPage } from '@/components/cooking/StepPage';
import { TimerBar } from '@/components/cooking/TimerBar';
import { QueryView } from '@/components/feedback';
import { ActionBar, BackHeader, Column, Screen } from '@/components/layout';
import { LineList } from '@/components/recipe/LineList';
import { Sheet } from '@/components/sheets';
import { Button, IconButton, StepProgress } from '@/components/ui';
import { useCookingTimers } from '@/hooks/useCookingTimers';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecipe } from '@/hooks/useRecipe';
import { useRuntime } from '@/hooks/useRuntime';
import type { RootRoutes, ScreenProps } from '@/types/navigation';

function CookingSteps({
  recipe,
  servings,
}: {
  recipe: Recipe;
  servings: number;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cookingTimers = useCookingTimers();
  const [stepIndex, setStepIndex] = useState(0);
  const [isListOpen, setIsListOpen] = useState(false);
  const { steps } = recipe;
  const lines = scaleLines(recipe, servings);

  useLeaveGuard(cookingTimers.isRunning, {
    confirmation: {
      title: t('cooking.leaveTitle'),
      message: t('cooking.leaveMessage'),
      confirmLabel: t('cooking.leave'),
      cancelLabel: t('cooking.stay'),
      isDestructive: true,
    },
  });

  return (
    <>
      <BackHeader
        isModal
        title={t('cooking.progress', {
          number: stepIndex + 1,
          total: steps.length,
        })}>
        <IconButton
          icon="list"
          label={t('cooking.allIngredients')}
          onPress={() => setIsListOpen(true)}
        />
      </BackHeader>
      <Column gap="md">
        <Column inset>
          <StepProgress stepCount={steps.length} stepIndex={stepIndex} />
        </Column>
        <TimerBar cookingTimers={cookingTimers} onShowStep={setStepIndex} />
      </Column>
      <Pager pageIndex={stepIndex} onPageChange={setStepIndex}>
        {steps.map((step, index) => (
          <StepPage
            key={step.order}
            step={step}
            lines={lines}
            stepIndex={index}
            cookingTimers={cookingTimers}
          />
        ))}
      </Pager>
      <ActionBar>
        <Button
          variant="outline"
          label={t('common.back')}
          disabled={stepIndex === 0}
          onPress={() => setStepIndex(stepIndex - 1)}
        />
        {stepIndex < steps.length - 1 ? (
          <Button
            label={t('cooking.next')}
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )}
      </ActionBar>
      {isListOpen && (
        <Sheet
          title={t('cooking.ingredientsFor', { servings })}
          onClose={() => setIsListOpen(false)}>
          <LineList lines={lines} />
        </Sheet>
      )}
    </>
  );
}

export function CookingScreen({ route }: ScreenProps<RootRoutes, 'Cooking'>) {
  const { device } = useRuntime();
  const query = useRecipe(route.params.id);

  useEffect(() => {
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device]);

  return (
    <Screen>
      {!query.data && <BackHeader isModal title="" />}
      <QueryView query={query}>
        {recipe => (
          <CookingSteps recipe={recipe} servings={route.params.servings} />
        )}
      </QueryView>
    </Screen>
  );
}
