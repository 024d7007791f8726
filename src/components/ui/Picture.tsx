import { useAtomValue } from 'jotai';
import { useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useRuntime } from '@/hooks/useRuntime';
import { isOfflineAtom } from '@/store/atoms/connection';
import { createStylesHook, useColors } from '@/theme';

interface PictureProps {
  /** Relative to the API's address. */
  path: string | null;
  style: StyleProp<ViewStyle>;
}

function DefaultPicture() {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={34} fill={colors.surface} />
      <Circle cx={50} cy={50} r={27} fill="none" stroke={colors.line} />
      <Path
        d="M39 61C35 45 47 36 64 36C64 53 55 65 39 61Z"
        fill={colors.brand}
      />
      <Path
        d="M35 65L40 60"
        stroke={colors.brand}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Path
        d="M41 59L57 43M47 53V46M47 53H54"
        stroke={colors.surface}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function Picture({ path, style }: PictureProps) {
  const styles = useStyles();
  const { apiUrl } = useRuntime();
  // A picture that failed is requested again when the connection changes.
  const attemptKey = `${path}:${useAtomValue(isOfflineAtom)}`;
  const [failedKey, setFailedKey] = useState('');
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {path && failedKey !== attemptKey ? (
        <Image
          source={{ uri: apiUrl + path }}
          onError={() => setFailedKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <DefaultPicture />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: { overflow: 'hidden', backgroundColor: colors.brandTint },
  }),
);
