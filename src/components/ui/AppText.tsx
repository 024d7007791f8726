import { Text, type TextProps } from 'react-native';
import {
  getMaxFontScale,
  textStyles,
  useColors,
  useIsLargeText,
  type ColorName,
  type TextVariant,
} from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  numberOfLines,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  // Large text fits half as many words on a line. Single-line bars keep their height.
  const lineFactor = useIsLargeText() && numberOfLines !== 1 ? 2 : 1;
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      numberOfLines={numberOfLines && numberOfLines * lineFactor}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

export function Heading(props: AppTextProps) {
  return <AppText role="heading" variant="heading" {...props} />;
}

export function Caption(props: AppTextProps) {
  return <AppText variant="caption" color="quietText" {...props} />;
}
