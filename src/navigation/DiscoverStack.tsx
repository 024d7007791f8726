import { createStackNavigator } from '@react-navigation/stack';
import { ArticlesScreen } from '@/screens/articles/ArticlesScreen';
import { DiscoverScreen } from '@/screens/discover/DiscoverScreen';
import { ResultsScreen } from '@/screens/discover/ResultsScreen';
import type { DiscoverRoutes } from '@/types/navigation';
import { STACK_PROPS } from './stackOptions';

const Stack = createStackNavigator<DiscoverRoutes>();

export function DiscoverStack() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Discover" component={DiscoverScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Articles" component={ArticlesScreen} />
    </Stack.Navigator>
  );
}
