import { Stack } from 'expo-router';
import { use, useEffect, type ReactNode } from 'react';

import { ReminderSync } from '@/components/reminders/ReminderSync';
import { ActivePlanContext } from '@/queries/activePlan';
import { useRefetchDatabaseQueries } from '@/queries/database';

/** The stack of every route that requires a profile. */
export function MainLayout(): ReactNode {
  const today = use(ActivePlanContext)?.today;
  const refetchDatabaseQueries = useRefetchDatabaseQueries();

  useEffect(() => {
    // A new plan date can come with a regenerated week.
    void refetchDatabaseQueries();
  }, [today, refetchDatabaseQueries]);

  // Unmounts the screens in the same render in which the profile is deleted.
  if (!today) return null;
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // A native modal presentation would cover the app's sheets and toasts.
          animation: route.name.startsWith('(modals)/') ? 'slide_from_bottom' : 'default',
        })}
      />
      <ReminderSync />
    </>
  );
}
