import { parseLocalDate, toInstant, toLocalDate, toLocalTime } from '@macrocycle/core';
import { useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';

import { Button, Card, Sheet, Text, Touchable } from '@/components/ui';
import type { DateTimePickerProps, MenuProps, NativeControls } from '@/services/nativeControls';

const MENU_ITEM_HEIGHT = 44;

function BrowserMenu({ label, actions, children }: MenuProps): ReactNode {
  const [top, setTop] = useState<number | null>(null);
  const maxTop = innerHeight - (actions.length + 1) * MENU_ITEM_HEIGHT;
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={({ nativeEvent }) =>
          setTop(Math.min(nativeEvent.pageY + MENU_ITEM_HEIGHT / 2, maxTop))
        }
      >
        {children}
      </Touchable>
      {top !== null && (
        <Modal transparent aria-label={label} onRequestClose={() => setTop(null)}>
          <Pressable
            role="button"
            aria-label="Close menu"
            style={StyleSheet.absoluteFill}
            onPress={() => setTop(null)}
          />
          <Card role="menu" style={[styles.menu, { top }]}>
            {actions.map(({ title, isDestructive, onPress }) => (
              <Touchable
                key={title}
                role="menuitem"
                onPress={() => {
                  setTop(null);
                  onPress();
                }}
              >
                <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
              </Touchable>
            ))}
          </Card>
        </Modal>
      )}
    </>
  );
}

function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const initialDate = toLocalDate(initialValue);
  const [value, setValue] = useState(mode === 'date' ? initialDate : toLocalTime(initialValue));
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={value}
        min={minimumDate && toLocalDate(minimumDate)}
        max={maximumDate && toLocalDate(maximumDate)}
        onChange={(event) => setValue(event.target.value)}
        style={{
          padding: 12,
          border: '1px solid',
          borderRadius: 12,
          font: '18px Barlow_500Medium',
        }}
      />
      <Button
        label="Done"
        disabled={!value}
        onPress={() =>
          onConfirm(mode === 'date' ? parseLocalDate(value) : toInstant(initialDate, value))
        }
      />
    </Sheet>
  );
}

export const browserNativeControls: NativeControls = {
  Menu: BrowserMenu,
  DateTimePicker: BrowserDateTimePicker,
  requestConfirmation: async ({ title, message }) => confirm(`${title}\n\n${message}`),
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme =
      colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  },
};

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    alignSelf: 'center',
    width: 260,
    gap: 0,
    paddingVertical: 4,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.3)',
  },
});
