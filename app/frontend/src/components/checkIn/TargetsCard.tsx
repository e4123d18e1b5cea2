import {
  FOOD_GROUPS,
  toMacros,
  type CheckInProposal,
  type DayTargets,
  type FoodGroup,
} from '@macrocycle/core';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Divider, Figure, Icon, Row, Text, useTheme } from '@/components/ui';
import { CardHeading, CardNote } from '@/components/yourPlan/cardParts';
import { usePlanText } from '@/components/yourPlan/usePlanText';
import { RADIUS } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';

interface MacroRowProps {
  macro: FoodGroup;
  grams: number;
  /** Null without a proposal. */
  changeG: number | null;
}

function MacroRow({ macro, grams, changeG }: MacroRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const { formatChange } = usePlanText();
  return (
    <Row accessible>
      <View style={[styles.dot, { backgroundColor: colors[macro] }]} />
      <Row fill wrap justify="space-between" gap={0}>
        <Text variant="bodyStrong">{t(`nutrition.macro.${macro}`)}</Text>
        {changeG !== null && (
          <CardNote>
            {changeG === 0
              ? t('checkIn.targets.same')
              : t('units.quantity', { value: formatChange(changeG), unit: t('units.g') })}
          </CardNote>
        )}
      </Row>
      <Column align="flex-end" style={styles.grams}>
        <Figure value={formatNumber(grams)} unit={t('units.g')} />
      </Column>
    </Row>
  );
}

function KcalChange({
  currentKcal,
  proposedKcal,
}: {
  currentKcal: number;
  proposedKcal: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const current = formatNumber(currentKcal);
  const proposed = formatNumber(proposedKcal);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('checkIn.targets.spokenChange', { current, proposed })}
      wrap
      gap={10}
    >
      <Figure size={30} color="textMuted" value={current} />
      <Icon name="arrow-forward" color="textMuted" />
      <Figure size={46} value={proposed} unit={t('units.kcal')} />
    </Row>
  );
}

interface TargetsCardProps {
  /** The medium day of the stored week, whose weight can be older than that of `proposal`. */
  storedTargets: DayTargets;
  proposal: CheckInProposal | null;
}

/** The targets of a medium day, with the proposed change if there is one. */
export function TargetsCard({ storedTargets, proposal }: TargetsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatChange } = usePlanText();
  const storedMacros = toMacros(storedTargets);
  const macros = toMacros(proposal?.proposedTargets ?? storedTargets);
  const includesWeightUpdate = proposal && proposal.currentTargets.kcal !== storedTargets.kcal;
  const sentences = compact([
    t('checkIn.targets.mediumDay'),
    proposal && t('checkIn.targets.otherDays'),
    includesWeightUpdate &&
      t('checkIn.targets.weightUpdate', { change: formatChange(proposal.stepKcal) }),
  ]);

  return (
    <Card isHighlighted={proposal !== null} style={styles.card}>
      <CardHeading
        title={t(proposal ? 'checkIn.targets.proposedTitle' : 'checkIn.targets.unchangedTitle')}
      />
      {proposal ? (
        <KcalChange currentKcal={storedTargets.kcal} proposedKcal={proposal.proposedTargets.kcal} />
      ) : (
        <Figure size={46} value={formatNumber(storedTargets.kcal)} unit={t('units.kcal')} />
      )}
      <Divider />
      {FOOD_GROUPS.map((macro) => (
        <MacroRow
          key={macro}
          macro={macro}
          grams={macros[macro]}
          changeG={proposal && macros[macro] - storedMacros[macro]}
        />
      ))}
      <CardNote>{sentences.join(' ')}</CardNote>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  grams: { minWidth: 52 },
});
