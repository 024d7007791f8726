import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import { useColors, type ColorName } from '@/theme';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return (
    <Feather aria-hidden name={name} size={size} color={useColors()[color]} />
  );
}
