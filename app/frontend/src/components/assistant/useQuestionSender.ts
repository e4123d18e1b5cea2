import type { Receipt } from '@macrocycle/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { Question } from '@/actions/chat';
import { showToast } from '@/components/ui';
import { useSendQuestion } from '@/queries/chat';
import { AssistantError } from '@/services/assistantError';

interface QuestionSender {
  /** `onSaved` is called once `text` is in the history. */
  askQuestion: (text: string, onSaved?: () => void) => void;
  retryQuestion: (question: Question) => void;
}

/** Only one question is pending at a time, so its timestamp is a unique id. */
function createQuestion(text: string): Question {
  return { id: String(Date.now()), text };
}

/** Sends questions, and reports each outcome with a toast, the Paywall or an announcement. */
export function useQuestionSender(receipt: Receipt): QuestionSender {
  const { t } = useTranslation();
  const sendQuestion = useSendQuestion();

  function handleError(error: Error): void {
    if (!(error instanceof AssistantError)) {
      showToast({ message: t('common.saveFailed') });
    } else if (error.code === 'limitReached') {
      showToast({ message: t('assistant.serverLimitReached') });
    } else if (error.code === 'notEntitled') {
      Keyboard.dismiss();
      router.navigate('/paywall?next=/assistant&reason=receiptRejected');
    } else {
      AccessibilityInfo.announceForAccessibility(t('assistant.notSent'));
    }
  }

  const callbacks = {
    onSuccess: (answer: string) => AccessibilityInfo.announceForAccessibility(answer),
    onError: handleError,
  };
  return {
    askQuestion: (text, onSaved) =>
      sendQuestion({ question: createQuestion(text), receipt, onSaved }, callbacks),
    retryQuestion: (question) => sendQuestion({ question, receipt }, callbacks),
  };
}
