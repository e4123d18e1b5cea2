import { Alert, Appearance } from 'react-native';

import type { NativeControls } from '../nativeControls';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMenu } from './NativeMenu';

export const deviceNativeControls: NativeControls = {
  Menu: NativeMenu,
  DateTimePicker: NativeDateTimePicker,
  requestConfirmation({ title, message, confirmLabel, cancelLabel }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
};
