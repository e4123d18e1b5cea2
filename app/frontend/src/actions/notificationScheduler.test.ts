import type { LocalNotification } from '@/services/notifications';

import { FakeNotifications } from '../../../../dev/standIns/FakeNotifications';
import { createNotificationScheduler } from './notificationScheduler';

const CHANNEL_NAME = 'Meal reminders';

function createNotification(id: string, body = 'Oats 80 g'): LocalNotification {
  return { id, title: 'Meal', body, triggerAt: new Date('2027-03-08T13:30Z'), url: `/meal/${id}` };
}

const FIRST = createNotification('first');
const SECOND = createNotification('second');

/** Returns a scheduler that has scheduled `FIRST` and `SECOND`. */
async function createFixture() {
  const notifications = new FakeNotifications();
  const scheduler = createNotificationScheduler(notifications);
  await scheduler.replacePending([FIRST, SECOND], CHANNEL_NAME);
  return { notifications, scheduler, scheduleSpy: jest.spyOn(notifications, 'schedule') };
}

test('cancels a notification that is no longer expected', async () => {
  const { notifications, scheduler } = await createFixture();

  await scheduler.replacePending([SECOND], CHANNEL_NAME);

  expect(notifications.pending).toEqual([SECOND]);
});

test('cancels an obsolete notification from a previous launch', async () => {
  const { notifications } = await createFixture();

  await createNotificationScheduler(notifications).replacePending([SECOND], CHANNEL_NAME);

  expect(notifications.pending).toEqual([SECOND]);
});

test('schedules only the changed notifications', async () => {
  const { scheduler, scheduleSpy } = await createFixture();
  const changed = createNotification('second', 'Rice 200 g');

  await scheduler.replacePending([createNotification('first'), changed], CHANNEL_NAME);

  expect(scheduleSpy.mock.calls).toEqual([[[changed], CHANNEL_NAME]]);
});

test('schedules every notification after invalidateCache', async () => {
  const { scheduler, scheduleSpy } = await createFixture();

  await scheduler.invalidateCache();
  await scheduler.replacePending([FIRST, SECOND], CHANNEL_NAME);

  expect(scheduleSpy).toHaveBeenCalledWith([FIRST, SECOND], CHANNEL_NAME);
});

test('ends with the notifications of the last concurrent call', async () => {
  const { notifications, scheduler } = await createFixture();

  await Promise.all([
    scheduler.replacePending([createNotification('third')], CHANNEL_NAME),
    scheduler.replacePending([FIRST], CHANNEL_NAME),
  ]);

  expect(notifications.pending).toEqual([FIRST]);
});

test('cancelAll also cancels the notifications of a call in progress', async () => {
  const { notifications, scheduler } = await createFixture();

  await Promise.all([
    scheduler.replacePending([createNotification('third')], CHANNEL_NAME),
    scheduler.cancelAll(),
  ]);

  expect(notifications.pending).toEqual([]);
});

test('restores a notification that a failed call had cancelled', async () => {
  const { notifications, scheduler, scheduleSpy } = await createFixture();
  scheduleSpy.mockRejectedValueOnce(new Error('schedule failed'));
  await expect(
    scheduler.replacePending([createNotification('third')], CHANNEL_NAME),
  ).rejects.toThrow('schedule failed');

  await scheduler.replacePending([FIRST], CHANNEL_NAME);

  expect(notifications.pending).toEqual([FIRST]);
});
