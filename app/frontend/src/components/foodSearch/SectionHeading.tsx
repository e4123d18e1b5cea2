import type { MealSlot } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Overline, Row, Text, useTheme } from '@/components/ui';

interface SectionHeadingProps {
  title: string;
  slot: MealSlot | null;
}

/** The title of a card of `FoodRow`s, with the meaning of their figures. */
export function SectionHeading({ title, slot }: SectionHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Row justify="space-between" style={styles.heading}>
      <Text role="heading" variant="overline" color="textMuted">
        {t('foodSearch.sectionWithBasis', { title })}
      </Text>
      {!isLargeText && (
        <Overline>{t(`foodSearch.amountColumn.${slot ? 'meal' : 'offPlan'}`)}</Overline>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 6, paddingBottom: 8 },
});
