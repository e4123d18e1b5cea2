import { GRAMS_RANGE, GRAMS_STEP, roundGrams } from '@macrocycle/core';
import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

const MIN_TRACK_GRAMS = 50;

interface GramsSliderProps {
  grams: number;
  /** The amount at the middle of the track. */
  centerGrams: number;
  onChange: (grams: number) => void;
}

export function GramsSlider({ grams, centerGrams, onChange }: GramsSliderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxGrams = clamp(roundGrams(2 * centerGrams), MIN_TRACK_GRAMS, GRAMS_RANGE.max);
  return (
    <Slider
      accessibilityLabel={t('gramsSheet.sliderLabel')}
      minimumValue={GRAMS_STEP}
      maximumValue={maxGrams}
      step={GRAMS_STEP}
      value={clamp(grams, GRAMS_STEP, maxGrams)}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.text}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -8 },
});
