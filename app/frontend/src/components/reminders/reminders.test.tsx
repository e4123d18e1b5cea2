import { toInstant } from '@macrocycle/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Linking } from 'react-native';

import { runAction } from '@/actions/action';
import { editProfile } from '@/actions/profile';
import {
  advanceTime,
  createTestDatabase,
  createTestServices,
  FIRST_DAY,
  MONDAY,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
} from '@/testing';
import { setTimeZone } from '@/testing/timeZone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

/** The 13:30 meal. */
const NEXT_MEAL_ID = `${MONDAY}-2`;

async function createServicesWithReminders() {
  const settings = { areRemindersEnabled: true, hasAnsweredReminderOffer: true };
  const services = createTestServices(await createTestDatabase({ ...FIRST_DAY, settings }));
  services.notifications.permissionStatus = 'granted';
  return services;
}

async function renderWithReminders(options: { url?: string; now?: Date } = {}) {
  return renderApp({ ...options, services: await createServicesWithReminders() });
}

async function setReminderSwitch(value: boolean) {
  fireEvent(screen.getByRole('switch', { name: 'Meal reminders' }), 'valueChange', value);
  await advanceTime();
}

test('accepting the offer schedules reminders that name the foods and grams', async () => {
  const { notifications } = await renderApp();

  await pressButton('Remind me');

  expect(notifications.pending[0]).toMatchObject({
    title: 'Meal 3 at 13:30',
    body: expect.stringMatching(/^([^·]+ \d+\sg( \w+)?( · |$)){3}$/),
    triggerAt: toInstant(MONDAY, '13:30'),
    url: `/meal/${NEXT_MEAL_ID}`,
  });
});

test('a declined offer does not return after a restart', async () => {
  const services = await renderApp();
  await pressButton('No thanks');

  await restartApp(services);

  expect(screen.queryByText('Remind me')).not.toBeOnTheScreen();
});

test('a lead time moves the reminders earlier', async () => {
  const { notifications } = await renderWithReminders({ url: '/settings' });

  await pressControl('radio', '15 min');

  expect(notifications.pending[0]?.triggerAt).toEqual(toInstant(MONDAY, '13:15'));
});

test('a switch to imperial units adds ounces to the reminders', async () => {
  const { notifications } = await renderWithReminders({ url: '/settings' });

  await pressControl('radio', 'Imperial');

  expect(notifications.pending[0]?.body).toMatch(/\d+\sg \(\d+\.\d\soz\)/);
});

test('turning reminders off cancels them', async () => {
  const { notifications } = await renderWithReminders({ url: '/settings' });
  expect(notifications.pending).toHaveLength(64);

  await setReminderSwitch(false);

  expect(notifications.pending).toEqual([]);
});

test('after a denial, a grant in the system settings starts the reminders', async () => {
  const { notifications } = await renderApp({ url: '/settings' });
  notifications.permissionAnswer = 'denied';
  jest.mocked(Linking.openSettings).mockImplementationOnce(async () => {
    notifications.permissionStatus = 'granted';
  });

  await setReminderSwitch(true);
  await pressButton('Open settings');
  await resumeApp();

  expect(notifications.pending).toHaveLength(64);
});

test('reports a permission that was revoked while the app was in the background', async () => {
  const { notifications } = await renderApp({ url: '/settings' });
  await setReminderSwitch(true);

  notifications.permissionStatus = 'denied';
  await resumeApp();

  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});

test('opens the exact alarm setting where the platform has one', async () => {
  const services = await createServicesWithReminders();
  const openExactAlarmSettings = jest.fn();
  Object.assign(services.notifications, { openExactAlarmSettings });
  await renderApp({ url: '/settings', services });

  await pressButton(/Deliver on the minute/);

  expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

test('eating a meal cancels its reminder', async () => {
  const { notifications } = await renderWithReminders();

  await pressButton('Mark meal eaten');

  expect(notifications.pending[0]?.title).toBe('Meal 4 at 17:00');
});

test('a resume restores the alarms that the system dropped', async () => {
  const { notifications } = await renderWithReminders();
  notifications.pending = [];

  await resumeApp();

  expect(notifications.pending).toHaveLength(64);
});

test('a profile save concurrent with a resume leaves one notification per meal', async () => {
  const { database, notifications } = await renderWithReminders();

  await Promise.all([
    runAction(database, editProfile, (profile) => ({ ...profile, mealsPerDay: 3 })),
    resumeApp(),
  ]);

  const tuesdayTitles = notifications.pending
    .filter(({ id }) => id.startsWith('2027-03-09'))
    .map(({ title }) => title);
  expect(tuesdayTitles).toEqual(['Meal 1 at 06:30', 'Meal 2 at 10:30', 'Meal 3 at 14:30']);
});

describe('after a time zone change from London to New York', () => {
  async function resumeInNewYork() {
    setTimeZone('Europe/London');
    const services = await renderWithReminders({ now: new Date(`${MONDAY}T05:00Z`) });
    setTimeZone('America/New_York');
    await resumeApp(new Date(`${MONDAY}T08:00-05:00`));
    return services;
  }

  test('the 13:30 meal has one reminder, at 13:30 New York time', async () => {
    const { notifications } = await resumeInNewYork();

    expect(notifications.pending.filter(({ url }) => url.endsWith(NEXT_MEAL_ID))).toMatchObject([
      { triggerAt: new Date(`${MONDAY}T13:30-05:00`) },
    ]);
  });

  test("the app reloads to reset Hermes's time zone cache", async () => {
    jest.mocked(reloadAppAsync).mockClear();

    await resumeInNewYork();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

test('Retry schedules the reminders after a failure', async () => {
  const { notifications } = await renderApp({ url: '/settings' });
  jest.spyOn(notifications, 'schedule').mockRejectedValue(new Error('schedule failed'));
  await setReminderSwitch(true);
  jest.mocked(notifications.schedule).mockRestore();

  await pressButton('Retry');

  expect(notifications.pending).toHaveLength(64);
});

test('a tap that launches the app opens the meal', async () => {
  const services = await createServicesWithReminders();
  services.notifications.simulateTap(`/meal/${NEXT_MEAL_ID}`);

  await renderApp({ services });

  expect(screen.getByRole('heading', { name: 'Meal 3' })).toBeOnTheScreen();
});
