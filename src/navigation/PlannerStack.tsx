import { createStackNavigator } from '@react-navigation/stack';
import { PlannerScreen } from '@/screens/planner/PlannerScreen';
import { ThemedPlansScreen } from '@/screens/planner/ThemedPlansScreen';
import { WeekBalanceScreen } from '@/screens/planner/WeekBalanceScreen';
import type { PlannerRoutes } from '@/types/navigation';
import { STACK_PROPS } from './stackOptions';

const Stack = createStackNavigator<PlannerRoutes>();

export function PlannerStack() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Planner" component={PlannerScreen} />
      <Stack.Screen name="WeekBalance" component={WeekBalanceScreen} />
      <Stack.Screen name="ThemedPlans" component={ThemedPlansScreen} />
    </Stack.Navigator>
  );
}
