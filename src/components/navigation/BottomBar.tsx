import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '@/components/ui';
import { useTabPreloading } from '@/hooks/useTabPreloading';
import { toastAtom } from '@/store/atoms/overlays';
import { createStylesHook, fonts, spacing } from '@/theme';
import type { TabRoutes } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  DiscoverTab: 'compass',
  PlannerTab: 'calendar',
  ShoppingTab: 'shopping-bag',
  LibraryTab: 'heart',
  ProfileTab: 'user',
};

export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const setToast = useSetAtom(toastAtom);
  useTabPreloading(navigation);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const label = t(`tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'quietText';
        const selectTab = () => {
          // The event makes a selected tab return to its first screen.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected) {
            // Its Undo refers to the tab that is being left.
            setToast(null);
            navigation.navigate(name);
          }
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            // The labels have no room to grow, so iOS enlarges one on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            style={styles.tab}>
            <Icon name={TAB_ICONS[name]} size={22} color={color} />
            <AppText
              variant="tab"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={isSelected && styles.selectedLabel}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
    selectedLabel: { fontFamily: fonts.semiBold },
  }),
);
