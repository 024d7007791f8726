import { createStackNavigator } from '@react-navigation/stack';
import { EditorDocumentScreen } from '@/screens/editor/EditorDocumentScreen';
import { EditorListScreen } from '@/screens/editor/EditorListScreen';
import type { EditorRoutes } from '@/types/navigation';
import { STACK_PROPS } from './stackOptions';

const Stack = createStackNavigator<EditorRoutes>();

export function EditorStack() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Editor" component={EditorListScreen} />
      <Stack.Screen name="EditorDocument" component={EditorDocumentScreen} />
    </Stack.Navigator>
  );
}
