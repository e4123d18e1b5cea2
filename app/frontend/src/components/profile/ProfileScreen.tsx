import { toProfileFormValues, type ProfileAnswers } from '@macrocycle/core';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button, Screen, SegmentedControl, StackHeader } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { usePlanBasis } from '@/queries/planOverview';

import { ActivityOptions } from './ActivityOptions';
import { BodyErrorSummary } from './BodyErrorSummary';
import { BodyFields } from './BodyFields';
import { ForecastPreview } from './ForecastPreview';
import { findInvalidSection } from './formSections';
import { GoalOptions } from './GoalOptions';
import { ReviewSheet } from './ReviewSheet';
import { ScheduleFields } from './ScheduleFields';
import { TargetDateFields } from './TargetDateFields';
import { useEditorExit } from './useEditorExit';
import { useProfileForm } from './useProfileForm';

/** The form's sections, except that the goal tab also holds the target date. */
const TABS = ['goal', 'body', 'activity', 'schedule'] as const;
type Tab = (typeof TABS)[number];

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { profile, today, weightKg } = useActivePlan();
  const { data: basis } = usePlanBasis();
  const storedValues = toProfileFormValues(profile, weightKg, formatNumber);
  const form = useProfileForm(storedValues, { today, storedProfile: profile });
  const { isDirty } = useFormState({ control: form.control });
  const closeAfterSave = useEditorExit(isDirty);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const params = useLocalSearchParams();
  const [tab, setTab] = useState<Tab>(TABS.find((name) => name === params.tab) ?? 'goal');
  const [answersInReview, setAnswersInReview] = useState<ProfileAnswers | null>(null);

  function selectTab(nextTab: Tab): void {
    if (nextTab !== tab) scrollRef.current?.scrollTo({ y: 0, animated: false });
    setTab(nextTab);
  }

  async function reviewChanges(): Promise<void> {
    Keyboard.dismiss();
    await form.handleSubmit(
      (answers) => setAnswersInReview(answers),
      (errors) => {
        const section = findInvalidSection(errors);
        if (section) selectTab(section === 'targetDate' ? 'goal' : section);
      },
    )();
  }

  return (
    <FormProvider {...form}>
      <Screen
        scrollRef={scrollRef}
        header={
          <>
            <StackHeader title={t('profile.title')} />
            <SegmentedControl
              label={t('profile.tabsLabel')}
              options={TABS.map((value) => ({ value, label: t(`profile.tabs.${value}`) }))}
              value={tab}
              onChange={selectTab}
            />
          </>
        }
        footer={
          <>
            {tab === 'body' && <BodyErrorSummary />}
            <Button label={t('profile.review.open')} onPress={reviewChanges} />
          </>
        }
      >
        {tab === 'goal' && (
          <>
            <GoalOptions />
            <TargetDateFields today={today} />
          </>
        )}
        {tab === 'body' && <BodyFields today={today} />}
        {tab === 'activity' && <ActivityOptions />}
        {tab === 'schedule' ? <ScheduleFields /> : <ForecastPreview />}
      </Screen>
      {answersInReview && basis && (
        <ReviewSheet
          answers={answersInReview}
          storedBasis={basis}
          onClose={() => setAnswersInReview(null)}
          onSaved={closeAfterSave}
        />
      )}
    </FormProvider>
  );
}
