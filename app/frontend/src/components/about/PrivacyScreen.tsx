import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Screen, StackHeader, Text } from '@/components/ui';

import { TopicSection } from './TopicSection';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const sentTopics = t('about.privacy.sent', { returnObjects: true });
  const storedTopics = t('about.privacy.stored', { returnObjects: true });
  return (
    <Screen header={<StackHeader title={t('about.privacy.title')} />}>
      <Column align="center" gap={8} style={styles.introduction}>
        <IconTile icon="lock-closed" color="success" size={64} />
        <Text variant="title" size={24} align="center">
          {t('about.privacy.headline')}
        </Text>
        <Text color="textMuted" align="center">
          {t('about.privacy.summary')}
        </Text>
      </Column>
      <TopicSection
        title={t('about.privacy.sentTitle')}
        topics={[
          { ...sentTopics.search, icon: 'search' },
          { ...sentTopics.assistant, icon: { material: 'robot-outline' } },
          { ...sentTopics.subscription, icon: 'card' },
          { ...sentTopics.backups, icon: 'cloud-upload' },
        ]}
      />
      <TopicSection
        title={t('about.privacy.storedTitle')}
        topics={[
          { ...storedTopics.records, icon: 'phone-portrait', iconColor: 'success' },
          { ...storedTopics.deletion, icon: 'trash', iconColor: 'danger' },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: 8 },
});
