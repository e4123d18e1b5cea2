import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Section } from '@/components/ui';

import { PrivacyRow } from './PrivacyRow';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('about.section')}>
      <ListCard>
        <ListRow
          icon="information-circle"
          iconColor="textMuted"
          title={t('about.title')}
          subtitle={t('about.subtitle')}
          onPress={() => router.navigate('/about')}
        />
        <PrivacyRow />
        <ListRow
          icon="document-text"
          iconColor="textMuted"
          title={t('about.terms.title')}
          subtitle={t('about.terms.subtitle')}
          onPress={() => router.navigate('/terms')}
        />
      </ListCard>
    </Section>
  );
}
