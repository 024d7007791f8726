import type {
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { PresetName } from '@/components/discover/presets';
import type { DocumentAddress } from '@/services/editorApi';
import type { PaywallReason, SignInReason } from '@/store/atoms/overlays';

export type DiscoverRoutes = {
  Discover: undefined;
  Results: { preset: PresetName } | undefined;
  Articles: undefined;
};

export type PlannerRoutes = {
  Planner: undefined;
  WeekBalance: undefined;
  ThemedPlans: undefined;
};

export type ShoppingRoutes = { Shopping: undefined; AisleOrder: undefined };

export type LibraryRoutes = { MyRecipes: undefined; Import: undefined };

export type ProfileRoutes = {
  Profile: undefined;
  ChangePassword: undefined;
  AppInfo: undefined;
};

export type TabRoutes = {
  DiscoverTab: NavigatorScreenParams<DiscoverRoutes> | undefined;
  PlannerTab: NavigatorScreenParams<PlannerRoutes> | undefined;
  ShoppingTab: NavigatorScreenParams<ShoppingRoutes> | undefined;
  LibraryTab: NavigatorScreenParams<LibraryRoutes> | undefined;
  ProfileTab: NavigatorScreenParams<ProfileRoutes> | undefined;
};

export type AuthRoutes = {
  SignIn: { reason: SignInReason };
  RequestCode: { email: string };
  NewPassword: { email: string };
};

export type EditorRoutes = {
  Editor: undefined;
  EditorDocument: DocumentAddress & { isNew?: boolean };
};

export type InboxRoutes = {
  SupportInbox: undefined;
  TicketThread: { id: string };
};

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Recipe: { id: string; servings?: number };
  Cooking: { id: string; servings: number };
  Article: { id: string };
  WebPage: { url: string };
  ThemedPlan: { id: string };
  Preferences: { section: 'diet' | 'exclusions' | 'household' | 'nutrients' };
  OwnRecipe: { id: string; notice?: string };
  AuthFlow: NavigatorScreenParams<AuthRoutes>;
  Paywall: { reason: PaywallReason };
  EditorFlow: NavigatorScreenParams<EditorRoutes> | undefined;
  InboxFlow: NavigatorScreenParams<InboxRoutes> | undefined;
};

/** A screen navigates within its own stack and, by bubbling, the root stack. */
export type ScreenProps<
  Routes extends ParamListBase,
  Name extends keyof Routes,
> = StackScreenProps<Routes & RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
