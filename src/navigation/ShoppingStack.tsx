import { createStackNavigator } from '@react-navigation/stack';
import { AisleOrderScreen } from '@/screens/shopping/AisleOrderScreen';
import { ShoppingScreen } from '@/screens/shopping/ShoppingScreen';
import type { ShoppingRoutes } from '@/types/navigation';
import { STACK_PROPS } from './stackOptions';

const Stack = createStackNavigator<ShoppingRoutes>();

export function ShoppingStack() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Shopping" component={ShoppingScreen} />
      <Stack.Screen name="AisleOrder" component={AisleOrderScreen} />
    </Stack.Navigator>
  );
}
