import type { CheckInEvaluation } from '@macrocycle/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui';
import { useSaveCheckInAnswer } from '@/queries/checkIns';

import { useCheckInToast } from './useCheckInToast';

interface AnswerButtonsProps {
  evaluation: CheckInEvaluation;
  onLogWeight: () => void;
}

export function AnswerButtons({ evaluation, onLogWeight }: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: saveAnswer, isPending } = useSaveCheckInAnswer();
  const showCheckInToast = useCheckInToast();

  function submitAnswer(accepted: boolean): void {
    saveAnswer({ evaluation, accepted }, (previousHistory) => {
      if (!previousHistory) return;
      showCheckInToast(t(accepted ? 'checkIn.accepted' : 'checkIn.declined'), previousHistory);
    });
    // Closing after the save would show the refetched "not due" state first.
    router.back();
  }

  const declineProps = { disabled: isPending, onPress: () => submitAnswer(false) };
  if (evaluation.proposal) {
    return (
      <ButtonRow>
        <Button variant="secondary" label={t('checkIn.decline')} {...declineProps} />
        <Button
          label={t('checkIn.accept')}
          disabled={isPending}
          onPress={() => submitAnswer(true)}
        />
      </ButtonRow>
    );
  }
  if (evaluation.outcome === 'tooFewWeighIns') {
    return (
      <ButtonRow>
        <Button variant="secondary" label={t('checkIn.skip')} {...declineProps} />
        <Button label={t('weight.log')} onPress={onLogWeight} />
      </ButtonRow>
    );
  }
  return <Button label={t('common.done')} {...declineProps} />;
}
