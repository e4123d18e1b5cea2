import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, IconTile, Text, Touchable, useTheme } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/layout';

export function LockedInsightsCard(): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  return (
    <Touchable onPress={() => router.navigate('/paywall')}>
      <LinearGradient
        colors={[colors.accent, colors.accentGradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        {!isLargeText && <IconTile icon="lock-closed" color="onAccent" />}
        <Column fill>
          <Text variant="heading" color="onAccent">
            {t('insights.locked.title')}
          </Text>
          <Text variant="caption" color="onAccent">
            {t('insights.locked.description')}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="onAccent" />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SPACING.card,
    borderRadius: RADIUS.card,
  },
});
