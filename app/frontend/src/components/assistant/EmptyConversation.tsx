import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, IconTile, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';

/** States what each request contains, above `children`. */
export function EmptyConversation({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Column align="center" gap={10}>
        <IconTile icon={{ material: 'robot-outline' }} size={64} />
        <Text variant="title" align="center">
          {t('assistant.empty.title')}
        </Text>
        <Text color="textMuted" align="center">
          {t('assistant.empty.description')}
        </Text>
      </Column>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.cardGap,
  },
});
