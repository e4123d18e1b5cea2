import { normalizeBarcode } from '@macrocycle/core';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { FoodTarget } from '@/components/foodSearch/foodTarget';
import { FoodTargetLoader } from '@/components/foodSearch/FoodTargetLoader';
import { dismissWithFoodSearch } from '@/components/foodSearch/navigation';
import { useFoodPicker } from '@/components/foodSearch/useFoodPicker';
import { Button, Column, EmptyState, QueryContent, Screen, StackHeader } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useBarcodeLookup } from '@/queries/foodSearch';

import { ScanResult } from './ScanResult';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

function PermissionDenied(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="camera-outline"
        title={t('barcode.denied')}
        description={t('barcode.deniedHint')}
        action={{ label: t('barcode.openSettings'), onPress: () => void Linking.openSettings() }}
      />
      <Button
        variant="secondary"
        icon="search"
        label={t('barcode.searchInstead')}
        onPress={() => router.back()}
      />
    </>
  );
}

function Scanner({ target }: { target: FoodTarget }): ReactNode {
  const lookup = useBarcodeLookup();
  const { pickFood, gramsSheet } = useFoodPicker(target, dismissWithFoodSearch);

  function lookUpBarcode(digits: string): void {
    const barcode = normalizeBarcode(digits);
    if (barcode === null || gramsSheet !== null) return;
    void impactAsync();
    lookup.mutate(barcode, {
      // Off plan, the grams sheet is the confirmation. For a meal, the user first sees the effect.
      onSuccess: (food) => {
        if (food && target.slot === null) pickFood(food);
      },
    });
  }

  return (
    <>
      <Viewfinder onScan={lookUpBarcode} />
      <Column aria-live="polite" gap={SPACING.cardGap}>
        <ScanResult lookup={lookup} target={target} onPick={pickFood} onRetry={lookUpBarcode} />
      </Column>
      {gramsSheet}
    </>
  );
}

function ScannerContent({ target }: { target: FoodTarget }): ReactNode {
  const { t } = useTranslation();
  const permissionQuery = useCameraPermission();
  return (
    <Screen header={<StackHeader title={t('barcode.title')} />}>
      <QueryContent query={permissionQuery}>
        {(status) => (status === 'granted' ? <Scanner target={target} /> : <PermissionDenied />)}
      </QueryContent>
    </Screen>
  );
}

export function ScannerScreen(): ReactNode {
  return <FoodTargetLoader>{({ target }) => <ScannerContent target={target} />}</FoodTargetLoader>;
}
