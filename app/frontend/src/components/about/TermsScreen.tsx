import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '@/components/ui';

import { TopicSection } from './TopicSection';

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  const health = t('about.terms.health', { returnObjects: true });
  const subscription = t('about.terms.subscription', { returnObjects: true });
  return (
    <Screen header={<StackHeader title={t('about.terms.title')} />}>
      <TopicSection
        title={t('about.terms.subscriptionTitle')}
        topics={[
          { ...subscription.renewal, icon: 'card' },
          { ...subscription.cancellation, icon: 'close-circle' },
        ]}
      />
      <TopicSection
        title={t('about.terms.healthTitle')}
        topics={[
          { ...health.medical, icon: 'medkit', iconColor: 'danger' },
          { ...health.estimates, icon: 'calculator', iconColor: 'protein' },
        ]}
      />
    </Screen>
  );
}
