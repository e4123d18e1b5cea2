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
import { StyleSheet } from 'react-native';

import { Banner, Chip, Row, Section, Text } from '@/components/ui';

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
        <Row wrap style={styles.chips}>
          {DIETS.map((diet) => (
            <Chip
              key={diet}
              label={t(`foodPreferences.diet.${diet}`)}
              isSelected={diet === value.diet}
              onPress={() => onChange({ ...value, diet })}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('foodPreferences.exclusionsTitle')}>
        <Row wrap style={styles.chips}>
          {EXCLUSIONS.map((exclusion) => (
            <Chip
              key={exclusion}
              label={t(`foodPreferences.exclusion.${exclusion}`)}
              isSelected={value.exclusions.includes(exclusion)}
              onPress={() => toggleExclusion(exclusion)}
            />
          ))}
        </Row>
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

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
