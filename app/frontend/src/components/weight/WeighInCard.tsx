import { isWeightOutdated, type WeightEntry } from '@macrocycle/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconCircle, ListCard, ListRow } from '@/components/ui';
import { IconHeading } from '@/components/yourPlan/cardParts';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useLatestWeightEntries } from '@/queries/weightEntries';

import { LogWeightSheet } from './LogWeightSheet';
import { SCALE_ICON } from './scaleIcon';

interface PromptProps {
  onPress: () => void;
}

function OutdatedWeightPrompt({ onPress }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const { profile, weightKg } = useActivePlan();
  const { formatWeight } = useWeightFormatter(profile.units);
  return (
    <Card isHighlighted>
      <IconHeading
        icon={SCALE_ICON}
        title={t('weight.weighIn.outdatedTitle')}
        description={t('weight.weighIn.outdated', { weight: formatWeight(weightKg) })}
      />
      <Button variant="secondary" isCompact icon="add" label={t('weight.log')} onPress={onPress} />
    </Card>
  );
}

function WeighInPrompt({ entries, onPress }: PromptProps & { entries: WeightEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { profile, today } = useActivePlan();
  const { formatWeight } = useWeightFormatter(profile.units);
  const [latestEntry] = entries;

  if (latestEntry && latestEntry.date >= today) return null;
  if (isWeightOutdated(profile, entries, today)) return <OutdatedWeightPrompt onPress={onPress} />;

  const subtitle = latestEntry
    ? t('weight.latest', {
        weight: formatWeight(latestEntry.weightKg),
        date: formatDate(latestEntry.date, 'monthDay'),
      })
    : t('weight.weighIn.first');
  return (
    <ListCard>
      <ListRow
        icon={SCALE_ICON}
        title={t('weight.weighIn.title')}
        subtitle={subtitle}
        trailing={<IconCircle icon="add" color="accentText" />}
        onPress={onPress}
      />
    </ListCard>
  );
}

/** Offers the weight sheet until today has an entry. */
export function WeighInCard(): ReactNode {
  const { data: entries } = useLatestWeightEntries(1);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {entries && <WeighInPrompt entries={entries} onPress={() => setIsSheetOpen(true)} />}
      {isSheetOpen && <LogWeightSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
