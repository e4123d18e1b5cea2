import { GRAMS_RANGE, toValidGrams, type Serving } from '@macrocycle/core';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, SegmentedControl, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

const SERVING_COUNTS = [0.5, 1, 2, 3];

interface ServingPickerProps {
  serving: Serving;
  grams: number;
  onChange: (grams: number) => void;
}

/** Sets the grams to a number of servings with one tap. */
export function ServingPicker({ serving, grams, onChange }: ServingPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const options = SERVING_COUNTS.filter((count) => count * serving.grams <= GRAMS_RANGE.max).map(
    (count) => ({
      value: toValidGrams(count * serving.grams),
      label: count < 1 ? t('gramsSheet.halfServing') : formatNumber(count),
    }),
  );
  return (
    <Row gap={12}>
      <Text variant="captionStrong" size={14}>
        {t('gramsSheet.servingsLabel')}
      </Text>
      <Column fill>
        <SegmentedControl
          label={t('gramsSheet.servingsLabel')}
          options={uniqBy(options, 'value')}
          value={grams}
          onChange={onChange}
        />
      </Column>
    </Row>
  );
}
