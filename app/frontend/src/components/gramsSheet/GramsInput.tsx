import { GRAMS_RANGE, stepGrams } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, ErrorText, IconButton, Row, Text, TextInput } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { usePortionFormatter } from '@/i18n/usePortionFormatter';
import { useActivePlan } from '@/queries/activePlan';

import type { GramsForm } from './useGramsForm';

const FIGURE_SIZE = 64;
const MAX_TEXT_LENGTH = 8;

/** The validation error, else the ounces for imperial users, else a hint. */
function GramsCaption({ form }: { form: GramsForm }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { profile } = useActivePlan();
  const { basisUnit } = form.draftEntry;
  const ounces = usePortionFormatter().formatOunces(form.draftEntry, profile.units);
  if (form.isInvalid) {
    return (
      <ErrorText align="center">
        {t('gramsSheet.amountError', {
          min: formatNumber(GRAMS_RANGE.min),
          max: formatNumber(GRAMS_RANGE.max),
          unit: t(`units.${basisUnit}`),
        })}
      </ErrorText>
    );
  }
  if (ounces !== null) {
    return (
      <Text variant="bodyStrong" align="center">
        {ounces}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t('gramsSheet.amountHint')}
    </Text>
  );
}

/** The amount as a large editable figure between two steppers. */
export function GramsInput({ form }: { form: GramsForm }): ReactNode {
  const { t } = useTranslation();
  const { grams, basisUnit } = form.draftEntry;
  return (
    <Column>
      <Row>
        <IconButton
          icon="remove"
          label={t('gramsSheet.decrease')}
          disabled={grams === GRAMS_RANGE.min}
          onPress={() => form.setGrams(stepGrams(grams, -1))}
        />
        <Row fill gap={0} align="baseline" justify="center">
          <View style={styles.figure}>
            {/* This invisible copy sizes the input, so that the unit follows the last digit. */}
            <Text
              aria-hidden
              variant="numeric"
              size={FIGURE_SIZE}
              numberOfLines={1}
              style={styles.sizingText}
            >
              {form.gramsText || '0'}
            </Text>
            <TextInput
              aria-label={t(`gramsSheet.amountLabel.${basisUnit}`)}
              variant="numeric"
              size={FIGURE_SIZE}
              color={form.isInvalid ? 'danger' : 'text'}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              maxLength={MAX_TEXT_LENGTH}
              value={form.gramsText}
              onChangeText={form.setGramsText}
              style={styles.input}
            />
          </View>
          <Text color="textMuted" style={styles.unit}>
            {t(`units.${basisUnit}`)}
          </Text>
        </Row>
        <IconButton
          icon="add"
          label={t('gramsSheet.increase')}
          disabled={grams === GRAMS_RANGE.max}
          onPress={() => form.setGrams(stepGrams(grams, 1))}
        />
      </Row>
      <GramsCaption form={form} />
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  sizingText: { paddingHorizontal: 5, opacity: 0 },
  input: { position: 'absolute', width: '100%', height: '100%', textAlign: 'center' },
  unit: { flexShrink: 0 },
});
