import { useState, type ReactNode } from 'react';
import { Pressable, Text, TextInput } from 'react-native';

import type { DateTimePickerProps, MenuProps } from '@/services/nativeControls';

export const PICKER_TEST_ID = 'date-time-picker';

function TestMenu({ label, actions }: MenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen)
    return <Pressable role="button" aria-label={label} onPress={() => setIsOpen(true)} />;
  return actions.map(({ title, onPress }) => (
    <Pressable
      key={title}
      role="menuitem"
      onPress={() => {
        setIsOpen(false);
        onPress();
      }}
    >
      <Text>{title}</Text>
    </Pressable>
  ));
}

function TestDateTimePicker({ mode, onConfirm }: DateTimePickerProps): ReactNode {
  return (
    <TextInput
      testID={PICKER_TEST_ID}
      onChangeText={(text) =>
        onConfirm(new Date(mode === 'date' ? `${text}T00:00` : `2027-01-20T${text}`))
      }
    />
  );
}

export function createTestNativeControls() {
  return {
    Menu: TestMenu,
    DateTimePicker: TestDateTimePicker,
    requestConfirmation: jest.fn().mockResolvedValue(true),
    setColorScheme: jest.fn(),
  };
}
