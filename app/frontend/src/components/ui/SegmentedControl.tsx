import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';

import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, isLargeText } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.equalWidth]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.text }]}>
              <Text
                variant="captionStrong"
                size={14}
                color={isSelected ? 'background' : 'textMuted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control, borderWidth: 1 },
  segment: { flexGrow: 1, padding: THUMB_INSET },
  equalWidth: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 6,
    borderRadius: RADIUS.control - THUMB_INSET,
    overflow: 'hidden',
  },
});
