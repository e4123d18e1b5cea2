import { UNIT_SYSTEMS } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Section } from '@/components/ui';
import { COLOR_MODES, TEXT_SCALES } from '@/constants/settings';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useSettings, useSetUnits, useUpdateSettings } from '@/queries/settings';

import { SegmentedRow } from './SegmentedRow';

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { profile } = useActivePlan();
  const settings = useSettings();
  const setUnits = useSetUnits();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.display.section')}>
      <ListCard>
        <SegmentedRow
          label={t('settings.display.units')}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`profile.units.${value}`) }))}
          value={profile.units}
          onChange={setUnits.mutate}
        />
        <SegmentedRow
          label={t('settings.display.appearance')}
          options={COLOR_MODES.map((value) => ({
            value,
            label: t(`settings.display.colorMode.${value}`),
          }))}
          value={settings.colorMode}
          onChange={(colorMode) => updateSettings.mutate({ colorMode })}
        />
        <SegmentedRow
          label={t('settings.display.textSize')}
          options={TEXT_SCALES.map((value) => ({
            value,
            label: t('settings.display.percent', { percent: formatNumber(value * 100) }),
          }))}
          value={settings.textScale}
          onChange={(textScale) => updateSettings.mutate({ textScale })}
        />
      </ListCard>
    </Section>
  );
}
