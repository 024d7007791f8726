import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { MenuRow, type MenuAction } from '@/components/ui';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  title: string;
  /** `false` entries are left out. */
  actions: (MenuAction | false)[];
  onClose: () => void;
}

export function ActionSheet({
  title,
  actions,
  onClose,
  children,
}: PropsWithChildren<ActionSheetProps>) {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View>
        {actions.map(
          action =>
            action && (
              <MenuRow
                key={action.label}
                {...action}
                hasChevron={false}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
