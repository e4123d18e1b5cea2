import { zodResolver } from '@hookform/resolvers/zod';
import { normalizeBarcode, type SavedFood } from '@macrocycle/core';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FoodTargetLoader, type FoodTargetProps } from '@/components/foodSearch/FoodTargetLoader';
import { dismissWithFoodSearch, type CustomFoodParams } from '@/components/foodSearch/navigation';
import { useFoodPicker } from '@/components/foodSearch/useFoodPicker';
import {
  Banner,
  Button,
  ButtonRow,
  IconButton,
  Screen,
  showToast,
  showUndoToast,
  StackHeader,
  useDiscardGuard,
} from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import {
  useDeleteCustomFood,
  useRestoreCustomFood,
  useSaveCustomFood,
} from '@/queries/foodLibrary';

import { LabelFields } from './LabelFields';
import { EMPTY_LABEL_FORM, labelFormSchema, toLabelFormValues } from './labelForm';
import { LabelPreview } from './LabelPreview';

interface DeleteButtonProps {
  food: SavedFood;
  onDeleted: () => void;
}

function DeleteButton({ food, onDeleted }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteCustomFood();
  const restoration = useRestoreCustomFood();

  function deleteFood(): void {
    deletion.mutate(food, (deletedFood) => {
      onDeleted();
      showUndoToast(t('customFoods.deleted', { name: food.name }), () =>
        restoration.mutate(deletedFood),
      );
    });
  }

  return (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('customFoods.delete')}
      disabled={deletion.isPending}
      onPress={deleteFood}
    />
  );
}

/** Edits the custom food `params.foodId`, or creates one if there is no such food. */
function CustomFoodForm({ target, library }: FoodTargetProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const params = useLocalSearchParams<CustomFoodParams>();
  const [editedFood] = useState(() => library.customFoods.find(({ id }) => id === params.foodId));
  // One id per form makes a repeated save replace the food instead of duplicating it.
  const [id] = useState(() => editedFood?.id ?? `custom-${randomUUID()}`);
  const barcode = editedFood ? editedFood.barcode : normalizeBarcode(String(params.barcode));

  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: editedFood
      ? toLabelFormValues(editedFood, locale)
      : { ...EMPTY_LABEL_FORM, name: String(params.name ?? '') },
  });
  const { isDirty } = useFormState({ control });
  const leaveScreen = useDiscardGuard(isDirty, t('customFoods.discard', { returnObjects: true }));
  const { pickFood, gramsSheet } = useFoodPicker(target, () => leaveScreen(dismissWithFoodSearch));
  const { mutate: saveCustomFood, isPending } = useSaveCustomFood();

  function submitForm(onSaved: (food: SavedFood) => void): void {
    void handleSubmit((label) =>
      saveCustomFood({ id, barcode, label }, (food) => {
        reset(getValues());
        onSaved(food);
      }),
    )();
  }

  function returnToSearch({ name }: SavedFood): void {
    showToast({ message: t('customFoods.saved', { name }) });
    leaveScreen(router.back);
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t(editedFood ? 'customFoods.editTitle' : 'customFoods.newTitle')}
          actions={
            editedFood && (
              <DeleteButton food={editedFood} onDeleted={() => leaveScreen(router.back)} />
            )
          }
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant={editedFood ? 'primary' : 'secondary'}
            label={t('common.save')}
            disabled={isPending}
            onPress={() => submitForm(returnToSearch)}
          />
          {!editedFood && (
            <Button
              label={t('customFoods.saveAndUse')}
              disabled={isPending}
              onPress={() => submitForm(pickFood)}
            />
          )}
        </ButtonRow>
      }
    >
      {editedFood && <Banner message={t('customFoods.historyNote')} />}
      {!editedFood && barcode !== null && (
        <Banner icon="barcode-outline" message={t('customFoods.barcodeNote')} />
      )}
      <LabelFields control={control}>
        <LabelPreview control={control} foodId={id} />
      </LabelFields>
      {gramsSheet}
    </Screen>
  );
}

export function CustomFoodScreen(): ReactNode {
  return <FoodTargetLoader>{(props) => <CustomFoodForm {...props} />}</FoodTargetLoader>;
}
