import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useSettings, useUpdateSettings } from '@/queries/settings';

/** Shown for the whole of the first visit to the chat, and never again. */
export function MedicalNote(): ReactNode {
  const { t } = useTranslation();
  const { hasSeenMedicalNote } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const [isFirstVisit] = useState(!hasSeenMedicalNote);

  const markNoteSeen = useEffectEvent(() => updateSettings({ hasSeenMedicalNote: true }));
  useEffect(() => {
    if (isFirstVisit) markNoteSeen();
  }, [isFirstVisit]);

  if (!isFirstVisit) return null;
  return (
    <Row gap={5} justify="center" style={styles.note}>
      <Icon name="information-circle-outline" size={16} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {t('assistant.medicalNote')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.screen, paddingBottom: 6 },
});
