import { createTestDatabase, DEFAULT_NOW } from '@/testing/testDatabase';

import { runAction } from './action';
import { setItemsEaten } from './planEdits';

test('rejects marking an item of a future day eaten', async () => {
  const database = await createTestDatabase();
  const change = { meal: { id: '2027-03-09-0', date: '2027-03-09' }, itemIds: [], eaten: true };

  await expect(runAction(database, setItemsEaten, change, DEFAULT_NOW)).rejects.toThrow(
    'is after the plan date',
  );
});
