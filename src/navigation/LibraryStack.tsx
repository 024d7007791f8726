import { createStackNavigator } from '@react-navigation/stack';
import { ImportScreen } from '@/screens/library/ImportScreen';
import { MyRecipesScreen } from '@/screens/library/MyRecipesScreen';
import type { LibraryRoutes } from '@/types/navigation';
import { STACK_PROPS } from './stackOptions';

const Stack = createStackNavigator<LibraryRoutes>();

export function LibraryStack() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="MyRecipes" component={MyRecipesScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Navigator>
  );
}
