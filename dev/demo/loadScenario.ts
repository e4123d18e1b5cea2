import {
  addDays,
  DAYS_PER_WEEK,
  getMealInstant,
  listDates,
  markItemsEaten,
  toInstant,
  toLocalDate,
  type LocalDate,
  type Profile,
} from '@macrocycle/core';
import { createProfile } from '@macrocycle/core/src/testing/createProfile';
import { randomLcg, randomNormal } from 'd3-random';
import round from 'lodash/round';

import type { ActionContext } from '@/actions/action';
import { editDay } from '@/actions/planEdits';
import { ensureCurrentWeek } from '@/actions/planGeneration';
import { saveProfile } from '@/actions/profile';
import { logWeight } from '@/actions/weightEntries';
import { clearDatabase } from '@/db/clearDatabase';
import { updateSettings } from '@/db/settings';

import type { Scenario } from './scenarios';

/** 30 years and 6 weeks. */
const AGE_IN_DAYS = 11_000;
const WEIGH_IN_NOISE_KG = 0.25;

function createScenarioProfile(scenario: Scenario, today: LocalDate): Profile {
  const startDate = addDays(today, -scenario.elapsedDayCount);
  return createProfile({
    targetDate: addDays(today, scenario.remainingDayCount),
    birthDate: addDays(startDate, -AGE_IN_DAYS),
    createdAt: toInstant(startDate, '00:00').toISOString(),
    ...scenario.profile,
  });
}

/** Replaces all data by replaying `scenario` through the app's actions. Null leaves a new user. */
export async function loadScenario(
  { connection, now }: ActionContext,
  scenario: Scenario | null,
): Promise<void> {
  await clearDatabase(connection);
  if (!scenario) return;

  const profile = createScenarioProfile(scenario, toLocalDate(now));
  const getRandomFraction = randomLcg(0.42);
  const getNoiseKg = randomNormal.source(getRandomFraction)(0, WEIGH_IN_NOISE_KG);
  await updateSettings(connection, scenario.settings ?? {});

  for (const [dayIndex, date] of listDates(
    profile.dietStartDate,
    scenario.elapsedDayCount + 1,
  ).entries()) {
    const context = { connection, now: toInstant(date, profile.wakeTime) };
    if (dayIndex === 0) await saveProfile(context, profile);
    await ensureCurrentWeek(context);

    if (scenario.weeklyLossKg !== null && context.now <= now) {
      const lossKg = (scenario.weeklyLossKg * dayIndex) / DAYS_PER_WEEK;
      await logWeight(context, {
        date,
        weightKg: round(profile.startWeightKg - lossKg + getNoiseKg(), 1),
      });
    }
    await editDay(context, {
      date,
      edit: (day) => ({
        ...day,
        meals: day.meals.map((meal) => {
          const isEaten =
            getMealInstant(meal) <= now && getRandomFraction() < scenario.adherenceShare;
          return markItemsEaten(
            meal,
            meal.items.map(({ id }) => id),
            isEaten,
          );
        }),
      }),
    });
  }
}
