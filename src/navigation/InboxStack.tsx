import { createStackNavigator } from '@react-navigation/stack';
import { SupportInboxScreen } from '@/screens/support/SupportInboxScreen';
import { TicketThreadScreen } from '@/screens/support/TicketThreadScreen';
import type { InboxRoutes } from '@/types/navigation';
import { STACK_PROPS } from './stackOptions';

const Stack = createStackNavigator<InboxRoutes>();

export function InboxStack() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="SupportInbox" component={SupportInboxScreen} />
      <Stack.Screen name="TicketThread" component={TicketThreadScreen} />
    </Stack.Navigator>
  );
}
