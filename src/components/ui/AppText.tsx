import { Text, type TextProps } from 'react-native';
import {
  textStyles,
  useColors,
  type ColorName,
  type TextVariant,
} from '@/theme';

const HEADING_VARIANTS: TextVariant[] = ['hero', 'title', 'heading'];
// Large type needs less enlarging, and would otherwise break inside words.
const MAX_HEADING_SCALE = 1.3;
const MAX_TEXT_SCALE = 1.8;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={
        HEADING_VARIANTS.includes(variant) ? MAX_HEADING_SCALE : MAX_TEXT_SCALE
      }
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
