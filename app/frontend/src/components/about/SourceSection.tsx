import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Icon, ListCard, ListRow, Section, showToast } from '@/components/ui';

const SOURCES = [
  { name: 'helms', url: 'https://doi.org/10.1186/1550-2783-11-20' },
  { name: 'roberts', url: 'https://doi.org/10.2478/hukin-2019-0096' },
  { name: 'peos', url: 'https://doi.org/10.1249/MSS.0000000000002636' },
  { name: 'usda', url: 'https://fdc.nal.usda.gov' },
] as const;

export function SourceSection(): ReactNode {
  const { t } = useTranslation();

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showToast({ message: t('about.linkFailed') }));
  }

  return (
    <Section title={t('about.sources.title')}>
      <ListCard>
        {SOURCES.map(({ name, url }) => (
          <ListRow
            key={name}
            role="link"
            title={t(`about.sources.${name}.title`)}
            subtitle={t(`about.sources.${name}.subtitle`)}
            trailing={<Icon name="open-outline" color="textMuted" />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
