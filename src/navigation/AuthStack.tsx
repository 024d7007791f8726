import { createStackNavigator } from '@react-navigation/stack';
import { NewPasswordScreen } from '@/screens/auth/NewPasswordScreen';
import { RequestCodeScreen } from '@/screens/auth/RequestCodeScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import type { AuthRoutes } from '@/types/navigation';
import { STACK_PROPS } from './stackOptions';

const Stack = createStackNavigator<AuthRoutes>();

export function AuthStack() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
    </Stack.Navigator>
  );
}
