import type { ComponentType, ReactNode } from 'react';

export interface MenuAction {
  /** Unique within its menu. */
  title: string;
  /** The SF Symbol beside the title on iOS. */
  symbolName?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface MenuProps {
  /** The accessible name of the trigger. */
  label: string;
  actions: MenuAction[];
  /** The trigger's appearance. It must not handle touches itself. */
  children: ReactNode;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** The controls that the operating system draws. */
export interface NativeControls {
  Menu: ComponentType<MenuProps>;
  /** Open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Shows an alert before an irreversible action and resolves to whether the user confirmed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Overrides the system color scheme for pickers, menus and alerts. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'unspecified'): void;
}
