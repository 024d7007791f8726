import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

type TextLinkProps = TouchableProps & LabelledAction & { color?: ColorName };

export function TextLink({
  label,
  color = 'brand',
  style,
  ...touchableProps
}: TextLinkProps) {
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
