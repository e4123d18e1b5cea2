import {
  getWeightDirection,
  type ComparedWeightEntry,
  type WeightEntry,
  type WeightWeek,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  Figure,
  Icon,
  ListCard,
  ListRow,
  Overline,
  Row,
  Text,
  useTheme,
} from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

function EntryValue({ entry: { weightKg, lossKg } }: { entry: ComparedWeightEntry }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { units } = useActivePlan().profile;
  const { formatWeightValue, weightUnit } = useWeightFormatter(units);
  return (
    <Row gap={10}>
      {lossKg !== null && !isLargeText && (
        <Text variant="caption" color="textMuted">
          {t(`weight.history.change.${getWeightDirection(lossKg, units)}`, {
            value: formatWeightValue(Math.abs(lossKg)),
          })}
        </Text>
      )}
      <Column align="flex-end" style={styles.weight}>
        <Figure value={formatWeightValue(weightKg)} unit={weightUnit} />
      </Column>
      <Icon name="chevron-forward" color="textMuted" />
    </Row>
  );
}

interface WeightWeekCardProps {
  week: WeightWeek;
  onEntryPress: (entry: WeightEntry) => void;
}

export function WeightWeekCard({ week, onEntryPress }: WeightWeekCardProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatDate } = useFormatter();
  const { formatWeight } = useWeightFormatter(useActivePlan().profile.units);
  return (
    <Column gap={8} style={styles.week}>
      <Row accessible role="heading" wrap justify="space-between" style={styles.heading}>
        <Overline>
          {t('weight.history.week', { date: formatDate(week.startDate, 'full') })}
        </Overline>
        {week.entries.length > 1 && (
          <Text variant="captionStrong">
            {t('weight.history.average', { weight: formatWeight(week.averageWeightKg) })}
          </Text>
        )}
      </Row>
      <ListCard>
        {week.entries.map((entry, index) => (
          // An index key lets FlashList reuse the rows when it recycles the card.
          <ListRow
            key={index}
            title={formatDate(entry.date, isLargeText ? 'monthDay' : 'shortWeekdayMonthDay')}
            trailing={<EntryValue entry={entry} />}
            onPress={() => onEntryPress(entry)}
          />
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  week: { paddingTop: 4, paddingBottom: SPACING.card },
  heading: { rowGap: 0 },
  weight: { minWidth: 56 },
});
