import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Column, Sheet, useTheme } from '@/components/ui';

import type { DateTimePickerProps } from '../nativeControls';

function IosDateTimePicker({
  title,
  initialValue,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title={title} onClose={onCancel}>
      <Column align="center">
        <DateTimePicker
          display="spinner"
          themeVariant={colorScheme}
          value={value}
          onChange={({ nativeEvent }) => setValue(new Date(nativeEvent.timestamp))}
          {...pickerProps}
        />
      </Column>
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

/** Uses the imperative API, because the component resets the open dialog on every render. */
function AndroidDateTimePicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onChange: ({ type }, value) => (type === 'set' && value ? onConfirm(value) : onCancel()),
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
