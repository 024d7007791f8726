import { createStackNavigator } from '@react-navigation/stack';
import { AppInfoScreen } from '@/screens/profile/AppInfoScreen';
import { ChangePasswordScreen } from '@/screens/profile/ChangePasswordScreen';
import { SettingsScreen } from '@/screens/profile/SettingsScreen';
import type { ProfileRoutes } from '@/types/navigation';
import { STACK_PROPS } from './stackOptions';

const Stack = createStackNavigator<ProfileRoutes>();

export function ProfileStack() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Profile" component={SettingsScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="AppInfo" component={AppInfoScreen} />
    </Stack.Navigator>
  );
}
