import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ListCard, Logo, Screen, StackHeader, Text } from '@/components/ui';

import { PrivacyRow } from './PrivacyRow';
import { SourceSection } from './SourceSection';
import { TopicSection } from './TopicSection';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const topics = t('about.method.topics', { returnObjects: true });
  return (
    <Screen header={<StackHeader title={t('about.section')} />}>
      <Column align="center" gap={12} style={styles.introduction}>
        <Logo />
        <Column align="center" gap={4}>
          <Text variant="title">{t('about.appName')}</Text>
          <Text color="textMuted" align="center">
            {t('about.tagline')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </Column>
      </Column>
      <TopicSection
        title={t('about.method.title')}
        topics={[
          { ...topics.calories, icon: 'flame' },
          { ...topics.protein, icon: 'barbell', iconColor: 'protein' },
          { ...topics.cycle, icon: 'stats-chart', iconColor: 'carb' },
          { ...topics.timing, icon: 'time' },
          { ...topics.trend, icon: 'trending-down', iconColor: 'success' },
          { ...topics.safety, icon: 'shield-checkmark', iconColor: 'success' },
        ]}
      />
      <SourceSection />
      <ListCard>
        <PrivacyRow />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: 8 },
});
