import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Logo, ProgressBar, Row, Text } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function StepHeader({ stepIndex, stepCount, onBack }: StepHeaderProps): ReactNode {
  const { t } = useTranslation();
  const progress = { number: stepIndex + 1, total: stepCount };
  return (
    <Row gap={12}>
      {stepIndex === 0 ? (
        <Logo size={MIN_TOUCH_SIZE} />
      ) : (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      )}
      <Row
        fill
        gap={12}
        accessible
        role="progressbar"
        aria-label={t('onboarding.progressLabel', progress)}
      >
        <Row fill gap={5}>
          {range(stepCount).map((index) => (
            <Column key={index} fill>
              <ProgressBar color="accent" fraction={index <= stepIndex ? 1 : 0} />
            </Column>
          ))}
        </Row>
        <Text variant="caption" color="textMuted">
          {t('onboarding.progress', progress)}
        </Text>
      </Row>
    </Row>
  );
}
