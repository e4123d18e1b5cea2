import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, Sheet } from '@/components/ui';

import { FoodPreferenceFields, type FoodPreferencesProps } from './FoodPreferenceFields';

/** A summary of the preferences that opens their fields in a sheet. */
export function FoodPreferencesRow({ value, onChange }: FoodPreferencesProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = compact([
    value.diet !== 'any' && t(`foodPreferences.diet.${value.diet}`),
    ...value.exclusions.map((exclusion) =>
      t('foodPreferences.without', {
        name: t(`foodPreferences.exclusion.${exclusion}`).toLowerCase(),
      }),
    ),
  ]).join(t('common.separator'));
  return (
    <>
      <ListCard>
        <ListRow
          icon="leaf"
          iconColor="success"
          title={t('foodPreferences.title')}
          subtitle={summary || t('foodPreferences.noRestrictions')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet title={t('foodPreferences.title')} onClose={() => setIsSheetOpen(false)}>
          <FoodPreferenceFields value={value} onChange={onChange} />
          <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
