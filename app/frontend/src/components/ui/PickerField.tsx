import {
  toInstant,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from '@macrocycle/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormatter } from '@/i18n/useFormatter';
import type { DateTimePickerProps } from '@/services/nativeControls';
import { useServices } from '@/services/services';

import { Field, InputFrame, type FieldProps } from './Field';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A date without a daylight saving transition, on which every wall-clock time exists. */
const TIME_PICKER_DATE = '2027-01-20';

/** Hermes and the native picker can disagree on a past UTC offset, which would shift midnight's date. */
const DATE_PICKER_TIME = '12:00';

interface PickerFieldProps extends FieldProps, Omit<DateTimePickerProps, 'title' | 'onCancel'> {
  /** Null until a value is chosen. */
  formattedValue: string | null;
}

function PickerField({
  label,
  hint,
  error,
  formattedValue,
  onConfirm,
  ...pickerProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices().nativeControls;
  const [isOpen, setIsOpen] = useState(false);
  const displayedValue = formattedValue ?? t('common.chooseDate');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onConfirm(value);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={t('common.labelWithValue', { label, value: displayedValue })}
        onPress={openPicker}
      >
        <InputFrame hasError={Boolean(error)} isFocused={isOpen}>
          <Column fill>
            <Text
              variant={formattedValue ? 'bodyStrong' : 'body'}
              color={formattedValue ? 'text' : 'textMuted'}
            >
              {displayedValue}
            </Text>
          </Column>
          <Icon
            name={pickerProps.mode === 'date' ? 'calendar-outline' : 'time-outline'}
            color="textMuted"
          />
        </InputFrame>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          title={label}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </Field>
  );
}

interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  /** The date on which the picker opens while `value` is null. */
  defaultDate: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** For a date out of range, the iOS picker shows the nearest bound but reports no change. */
function clampDate(date: LocalDate, minDate = date, maxDate = date): LocalDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

export function DateField({
  value,
  defaultDate,
  minDate,
  maxDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <PickerField
      mode="date"
      formattedValue={value && formatDate(value, 'full')}
      initialValue={toInstant(clampDate(value ?? defaultDate, minDate, maxDate), DATE_PICKER_TIME)}
      minimumDate={minDate ? toInstant(minDate, DATE_PICKER_TIME) : undefined}
      maximumDate={maxDate ? toInstant(maxDate, DATE_PICKER_TIME) : undefined}
      onConfirm={(instant) => onChange(toLocalDate(instant))}
      {...fieldProps}
    />
  );
}

interface TimeFieldProps extends FieldProps {
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  const { formatTime } = useFormatter();
  return (
    <PickerField
      mode="time"
      formattedValue={formatTime(value)}
      initialValue={toInstant(TIME_PICKER_DATE, value)}
      onConfirm={(instant) => onChange(toLocalTime(instant))}
      {...fieldProps}
    />
  );
}
