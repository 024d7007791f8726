import { Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALES,
  textStyles,
  useColors,
  useIsLargeText,
  type ColorName,
  type TextVariant,
} from '@/theme';

const HEADING_VARIANTS: TextVariant[] = [
  'hero',
  'title',
  'heading',
  'subheading',
];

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
      maxFontSizeMultiplier={
        HEADING_VARIANTS.includes(variant)
          ? MAX_FONT_SCALES.heading
          : MAX_FONT_SCALES.text
      }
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
