import {
  DIETS,
  EXCLUSIONS,
  findUnworkableGroups,
  type Exclusion,
  type FoodPreferences,
} from '@macrocycle/core';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, Row, Section, Text, useTheme } from '@/components/ui';

function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  const { isLargeText } = useTheme();
  // At normal text size, the margin of each chip's touch target separates the rows.
  return (
    <Row wrap style={!isLargeText && { rowGap: 0 }}>
      {children}
    </Row>
  );
}

export interface FoodPreferencesProps {
  value: FoodPreferences;
  onChange: (foodPreferences: FoodPreferences) => void;
}

/** The diet and the exclusions, with a warning for each group that they leave without a food. */
export function FoodPreferenceFields({ value, onChange }: FoodPreferencesProps): ReactNode {
  const { t } = useTranslation();

  function toggleExclusion(exclusion: Exclusion): void {
    onChange({ ...value, exclusions: xor(value.exclusions, [exclusion]).sort() });
  }

  return (
    <>
      <Section title={t('foodPreferences.dietTitle')}>
        <ChipGroup>
          {DIETS.map((diet) => (
            <Chip
              key={diet}
              label={t(`foodPreferences.diet.${diet}`)}
              isExclusive
              isSelected={diet === value.diet}
              onPress={() => onChange({ ...value, diet })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('foodPreferences.exclusionsTitle')}>
        <ChipGroup>
          {EXCLUSIONS.map((exclusion) => (
            <Chip
              key={exclusion}
              label={t(`foodPreferences.exclusion.${exclusion}`)}
              isSelected={value.exclusions.includes(exclusion)}
              onPress={() => toggleExclusion(exclusion)}
            />
          ))}
        </ChipGroup>
        {findUnworkableGroups(value).map((group) => (
          <Banner
            key={group}
            icon="warning-outline"
            iconColor="danger"
            message={t('foodPreferences.unworkableGroup', {
              group: t(`nutrition.macroInSentence.${group}`),
            })}
          />
        ))}
        <Text variant="caption" color="textMuted">
          {t('foodPreferences.allergenNote')}
        </Text>
      </Section>
    </>
  );
}
