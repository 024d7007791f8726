import { createStackNavigator } from '@react-navigation/stack';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, type PropsWithChildren } from 'react';
import { renderScreenBoundary } from '@/components/feedback/ScreenBoundary';
import { SheetHost } from '@/components/sheets';
import { ArticleScreen } from '@/screens/articles/ArticleScreen';
import { WebPageScreen } from '@/screens/articles/WebPageScreen';
import { OwnRecipeScreen } from '@/screens/library/OwnRecipeScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { ThemedPlanScreen } from '@/screens/planner/ThemedPlanScreen';
import { PreferencesScreen } from '@/screens/profile/PreferencesScreen';
import { CookingScreen } from '@/screens/recipe/CookingScreen';
import { RecipeScreen } from '@/screens/recipe/RecipeScreen';
import { isOnboardedAtom, roleAtom } from '@/store/atoms/account';
import { paywallPromptAtom, signInPromptAtom } from '@/store/atoms/overlays';
import type { RootRoutes } from '@/types/navigation';
import { AuthStack } from './AuthStack';
import { EditorStack } from './EditorStack';
import { InboxStack } from './InboxStack';
import { navigationRef } from './navigationRef';
import { MODAL_OPTIONS, STACK_PROPS } from './stackOptions';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<RootRoutes>();

/** Opens Sign in and the Paywall when an action prompts for them. */
function usePromptNavigation() {
  const signInPrompt = useAtomValue(signInPromptAtom);
  const paywallPrompt = useAtomValue(paywallPromptAtom);
  useEffect(() => {
    if (signInPrompt) {
      navigationRef.navigate('AuthFlow', {
        screen: 'SignIn',
        params: { reason: signInPrompt.request },
      });
    }
  }, [signInPrompt]);
  useEffect(() => {
    if (paywallPrompt) {
      navigationRef.navigate('Paywall', { reason: paywallPrompt.request });
    }
  }, [paywallPrompt]);
}

/** Each screen hosts its own sheets, so Sign in or a recipe can open over one. */
function renderRootScreen(props: PropsWithChildren) {
  return renderScreenBoundary({
    children: <SheetHost>{props.children}</SheetHost>,
  });
}

export function RootStack() {
  const store = useStore();
  const isOnboarded = useAtomValue(isOnboardedAtom);
  const role = useAtomValue(roleAtom);
  usePromptNavigation();

  return (
    <Stack.Navigator {...STACK_PROPS} screenLayout={renderRootScreen}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="Recipe"
            component={RecipeScreen}
            getId={({ params }) => params.id}
          />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="WebPage" component={WebPageScreen} />
          <Stack.Screen name="ThemedPlan" component={ThemedPlanScreen} />
          <Stack.Screen name="Preferences" component={PreferencesScreen} />
          <Stack.Screen name="OwnRecipe" component={OwnRecipeScreen} />
          {role === 'editor' && (
            <Stack.Screen name="EditorFlow" component={EditorStack} />
          )}
          {role === 'support' && (
            <Stack.Screen name="InboxFlow" component={InboxStack} />
          )}
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="Cooking" component={CookingScreen} />
            <Stack.Screen
              name="AuthFlow"
              component={AuthStack}
              listeners={{
                beforeRemove: () => store.get(signInPromptAtom)?.resolve(false),
              }}
            />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              listeners={{
                beforeRemove: () =>
                  store.get(paywallPromptAtom)?.resolve(false),
              }}
            />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
