// Makes react-native-web's TextInput behave as the native one does.
import { TextInput } from 'react-native';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// selectTextOnFocus selects in a timer, which on a busy page fires after the first keystroke. The
// second keystroke would then replace the first.
document.addEventListener('focusin', ({ target: input }) => {
  if (!(input instanceof HTMLInputElement)) return;
  const valueOnFocus = input.value;
  input.select = () => {
    if (input.value === valueOnFocus) HTMLInputElement.prototype.select.call(input);
  };
});
