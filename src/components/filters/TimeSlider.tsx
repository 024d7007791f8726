import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout';
import { AppText, IconButton, LiveText } from '@/components/ui';
import { spacing, TOUCH_TARGET, useColors } from '@/theme';

const MIN_MINUTES = 10;
const MAX_MINUTES = 180;
const STEP_MINUTES = 5;

interface TimeSliderProps {
  /** Null, the slider's upper end, is no limit. */
  maxMinutes: number | null;
  onChange: (maxMinutes: number | null) => void;
}

export function TimeSlider({ maxMinutes, onChange }: TimeSliderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  // A `value` that follows the drag arrives late and makes the thumb jump back.
  const [dragStartMinutes, setDragStartMinutes] = useState<number | null>(null);
  const label = t('filters.maxTime');
  const minutes = maxMinutes ?? MAX_MINUTES;
  const valueText =
    maxMinutes === null
      ? t('filters.anyTime')
      : t('common.minutes', { minutes });
  const setMinutes = (value: number) =>
    onChange(value >= MAX_MINUTES ? null : Math.round(value));
  return (
    <View>
      <Row wrap spread>
        <AppText variant="label">{label}</AppText>
        <LiveText variant="label" color="brand">
          {valueText}
        </LiveText>
      </Row>
      <Row style={styles.controls}>
        <IconButton
          icon="minus"
          size={18}
          color="brand"
          label={t('filters.lessTime')}
          disabled={minutes <= MIN_MINUTES}
          onPress={() => setMinutes(minutes - STEP_MINUTES)}
        />
        <Slider
          // The native slider is no `View`, so it does not read the `aria-` props.
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-valuenow={minutes}
          aria-valuetext={valueText}
          tapToSeek
          minimumValue={MIN_MINUTES}
          maximumValue={MAX_MINUTES}
          step={STEP_MINUTES}
          value={dragStartMinutes ?? minutes}
          onSlidingStart={() => setDragStartMinutes(minutes)}
          onSlidingComplete={() => setDragStartMinutes(null)}
          onValueChange={setMinutes}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.line}
          thumbTintColor={colors.brand}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          size={18}
          color="brand"
          label={t('filters.moreTime')}
          disabled={maxMinutes === null}
          onPress={() => setMinutes(minutes + STEP_MINUTES)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 0, marginHorizontal: -spacing.md },
  slider: { flex: 1, height: TOUCH_TARGET },
});
