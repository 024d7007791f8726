import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from '@/types/navigation';

/** A link to a screen that the account's role lacks opens Discover. */
export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['lovage://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          DiscoverTab: {
            screens: { Discover: '', Articles: 'articles' },
            initialRouteName: 'Discover',
          },
          PlannerTab: { screens: { Planner: 'planner' } },
          ShoppingTab: { screens: { Shopping: 'shopping' } },
          LibraryTab: { screens: { MyRecipes: 'my-recipes' } },
          ProfileTab: { screens: { Profile: 'profile' } },
        },
      },
      // A link cannot set the servings: the value would skip validation.
      Recipe: { path: 'recipes/:id', parse: { servings: () => undefined } },
      Article: 'articles/:id',
      EditorFlow: { screens: { Editor: 'editor' } },
      InboxFlow: { screens: { SupportInbox: 'inbox' } },
    },
  },
};
