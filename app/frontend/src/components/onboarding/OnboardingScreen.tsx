import {
  createInitialProfile,
  createOnboardingValues,
  foodPreferencesSchema,
  isFatLossGoal,
  toLocalDate,
} from '@macrocycle/core';
import { useLocales } from 'expo-localization';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FoodPreferencesRow } from '@/components/foodPreferences/FoodPreferencesRow';
import { BodyErrorSummary } from '@/components/profile/BodyErrorSummary';
import { BodyFields } from '@/components/profile/BodyFields';
import {
  FIELD_NAMES_BY_SECTION,
  findInvalidSection,
  FORM_SECTIONS,
  type FormSection,
} from '@/components/profile/formSections';
import { ScheduleFields } from '@/components/profile/ScheduleFields';
import { TargetDateFields } from '@/components/profile/TargetDateFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { Button, Column, Screen, Text, useBackButton, useCooldown } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useCurrentTime } from '@/queries/currentTime';
import { useSaveProfile } from '@/queries/profile';

import { ActivityStep } from './ActivityStep';
import { CountdownCard } from './CountdownCard';
import { GoalStep } from './GoalStep';
import { StepHeader } from './StepHeader';

function StepQuestion({ step }: { step: FormSection }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={6} style={styles.question}>
      {step === 'goal' && (
        <Text variant="overline" color="accentText">
          {t('onboarding.welcome')}
        </Text>
      )}
      <Text role="heading" variant="title" size={32}>
        {t(`onboarding.steps.${step}.title`)}
      </Text>
      <Text color="textMuted">{t(`onboarding.steps.${step}.description`)}</Text>
    </Column>
  );
}

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ measurementSystem }] = useLocales();
  const now = useCurrentTime();
  const today = toLocalDate(now);
  const saveProfile = useSaveProfile();
  const { isCoolingDown, startCooldown } = useCooldown();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const initialValues = createOnboardingValues(measurementSystem === 'us' ? 'imperial' : 'metric');
  const form = useProfileForm(initialValues, { today, storedProfile: null });
  const [foodPreferences, setFoodPreferences] = useState(() => foodPreferencesSchema.parse({}));

  const goal = useWatch({ control: form.control, name: 'goal' });
  const steps = FORM_SECTIONS.filter((section) => section !== 'targetDate' || isFatLossGoal(goal));
  const [step, setStep] = useState<FormSection>('goal');
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];

  function showStep(section: FormSection): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(t(`onboarding.steps.${section}.title`));
    setStep(section);
  }

  function showPreviousStep(): void {
    if (previousStep) showStep(previousStep);
  }

  function finishOnboarding(): Promise<void> {
    return form.handleSubmit(
      (answers) => saveProfile.mutate({ ...createInitialProfile(answers, now), foodPreferences }),
      (errors) => showStep(findInvalidSection(errors) ?? step),
    )();
  }

  async function submitStep(): Promise<void> {
    if (!nextStep) return finishOnboarding();
    const isStepValid = await form.trigger(FIELD_NAMES_BY_SECTION[step]);
    if (!isStepValid) return;
    startCooldown();
    showStep(nextStep);
  }

  useBackButton(showPreviousStep, previousStep !== undefined);

  return (
    <FormProvider {...form}>
      <Screen
        scrollRef={scrollRef}
        header={
          <StepHeader stepIndex={stepIndex} stepCount={steps.length} onBack={showPreviousStep} />
        }
        footer={
          <>
            {step === 'body' && <BodyErrorSummary />}
            <Button
              label={t(nextStep ? 'onboarding.continue' : 'onboarding.finish')}
              disabled={isCoolingDown}
              isLoading={saveProfile.isPending}
              onPress={submitStep}
            />
          </>
        }
      >
        <Animated.View key={step} entering={FadeIn} style={styles.step}>
          <StepQuestion step={step} />
          {step === 'goal' && <GoalStep />}
          {step === 'targetDate' && (
            <>
              <TargetDateFields today={today} />
              <CountdownCard today={today} />
            </>
          )}
          {step === 'body' && <BodyFields today={today} />}
          {step === 'activity' && (
            <ActivityStep now={now} onAdviceShown={() => scrollRef.current?.scrollToEnd()} />
          )}
          {step === 'schedule' && (
            <>
              <ScheduleFields />
              <FoodPreferencesRow value={foodPreferences} onChange={setFoodPreferences} />
            </>
          )}
        </Animated.View>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: SPACING.cardGap },
  question: { marginTop: 16, marginBottom: 8 },
});
