import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Chip, ListCard, ListRow, useTheme } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useIsOnline } from '@/queries/network';

const STARTERS = [
  { textKey: 'assistant.starters.remaining', icon: 'pie-chart-outline' },
  { textKey: 'assistant.starters.nextMeal', icon: 'restaurant-outline' },
  { textKey: 'assistant.starters.progress', icon: 'trending-down' },
  { textKey: 'assistant.starters.swap', icon: 'swap-horizontal' },
] as const;

interface StarterProps {
  onAsk: (text: string) => void;
}

/** The starter questions of an empty conversation. */
export function StarterList({ onAsk }: StarterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {STARTERS.map(({ textKey, icon }) => (
        <ListRow key={textKey} icon={icon} title={t(textKey)} onPress={() => onAsk(t(textKey))} />
      ))}
    </ListCard>
  );
}

/** The same questions in one row, under an ongoing conversation if it has the space. */
export function StarterChips({ onAsk }: StarterProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isOnline = useIsOnline();
  if (isLargeText || isKeyboardVisible || !isOnline) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipRow}
      contentContainerStyle={styles.chips}
    >
      {STARTERS.map(({ textKey }) => (
        <Chip key={textKey} label={t(textKey)} onPress={() => onAsk(t(textKey))} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chipRow: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: SPACING.screen, paddingTop: 8 },
});
