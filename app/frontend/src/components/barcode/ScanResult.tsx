import type { Food } from '@macrocycle/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodRow } from '@/components/foodSearch/FoodRow';
import type { FoodTarget } from '@/components/foodSearch/foodTarget';
import { getCustomFoodHref } from '@/components/foodSearch/navigation';
import { SectionHeading } from '@/components/foodSearch/SectionHeading';
import { Button, Card, Column, ListCard, ListRow, Skeleton } from '@/components/ui';
import type { useBarcodeLookup } from '@/queries/foodSearch';
import { useIsOnline } from '@/queries/network';

const MESSAGE_ICONS = {
  aim: 'barcode-outline',
  unknown: 'help',
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
} as const;

function Message({ kind }: { kind: keyof typeof MESSAGE_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon={MESSAGE_ICONS[kind]}
        title={t(`barcode.${kind}`)}
        subtitle={t(`barcode.${kind}Hint`)}
      />
    </ListCard>
  );
}

interface ScanResultProps {
  lookup: ReturnType<typeof useBarcodeLookup>;
  target: FoodTarget;
  onPick: (food: Food) => void;
  onRetry: (barcode: string) => void;
}

/** The outcome of the latest scan, with the next step. */
export function ScanResult({ lookup, target, onPick, onRetry }: ScanResultProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (lookup.isIdle) return <Message kind="aim" />;
  if (lookup.isPending) return <Skeleton rowCount={1} />;

  const { data: food, variables: barcode } = lookup;
  if (food) {
    return (
      <>
        <Column>
          <SectionHeading title={t('barcode.found')} slot={target.slot} />
          <Card>
            <FoodRow food={food} slot={target.slot} />
          </Card>
        </Column>
        <Button label={t('barcode.use')} onPress={() => onPick(food)} />
      </>
    );
  }

  const errorKind = isOnline ? 'failed' : 'offline';
  return (
    <>
      <Message kind={lookup.isError ? errorKind : 'unknown'} />
      {lookup.isError && (
        <Button variant="secondary" label={t('common.tryAgain')} onPress={() => onRetry(barcode)} />
      )}
      <Button
        icon="add"
        label={t('barcode.createFood')}
        onPress={() => router.replace(getCustomFoodHref(target, { barcode }))}
      />
    </>
  );
}
