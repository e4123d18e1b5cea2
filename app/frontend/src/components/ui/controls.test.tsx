import { useIsFocused } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { i18n } from '@/i18n';
import { FormatterProvider } from '@/i18n/useFormatter';
import { ServicesContext } from '@/services/services';
import { createTestDatabase } from '@/testing/testDatabase';
import { createTestServices } from '@/testing/testServices';

import { DateField } from './PickerField';
import { Sheet } from './Sheet';
import { SheetContainer, SheetProvider } from './SheetProvider';
import { Switch } from './Switch';
import { Text } from './Text';
import { TextField } from './TextField';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const DateTimePicker = jest.fn();

async function renderControl(control: ReactElement) {
  const services = createTestServices(await createTestDatabase(null));
  services.nativeControls.DateTimePicker = DateTimePicker;
  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <FormatterProvider>{children}</FormatterProvider>
        </I18nextProvider>
      </ServicesContext>
    );
  }
  render(control, { wrapper: Providers });
}

describe('TextField', () => {
  test('disables selectTextOnFocus while it is focused', async () => {
    await renderControl(<TextField label="Grams" selectTextOnFocus />);

    fireEvent(screen.getByLabelText('Grams'), 'focus');

    expect(screen.getByLabelText('Grams')).toHaveProp('selectTextOnFocus', false);
  });

  test('enables selectTextOnFocus again after a blur', async () => {
    await renderControl(<TextField label="Grams" selectTextOnFocus />);

    fireEvent(screen.getByLabelText('Grams'), 'focus');
    fireEvent(screen.getByLabelText('Grams'), 'blur');

    expect(screen.getByLabelText('Grams')).toHaveProp('selectTextOnFocus', true);
  });

  test('announces its error to screen readers', async () => {
    await renderControl(<TextField label="Grams" error="Enter a number" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number');
  });
});

describe('DateField', () => {
  test.each([
    { value: '2027-03-01', expectedDate: '2027-03-10' },
    { value: '2027-03-15', expectedDate: '2027-03-15' },
    { value: '2027-03-31', expectedDate: '2027-03-20' },
  ])('opens the picker at noon on $expectedDate for $value', async ({ value, expectedDate }) => {
    await renderControl(
      <DateField
        label="Show date"
        value={value}
        defaultDate={value}
        minDate="2027-03-10"
        maxDate="2027-03-20"
        onChange={jest.fn()}
      />,
    );

    fireEvent.press(screen.getByRole('button'));

    expect(DateTimePicker.mock.lastCall[0].initialValue).toEqual(new Date(`${expectedDate}T12:00`));
  });
});

describe('Switch', () => {
  test('passes its label in the prop that the native switch reads', async () => {
    await renderControl(<Switch label="Reminders" value onChange={jest.fn()} />);

    expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Reminders');
  });
});

describe('Sheet', () => {
  test('is hidden while its screen is unfocused', async () => {
    jest.mocked(useIsFocused).mockReturnValue(false);

    await renderControl(
      <Sheet title="Log weight" onClose={jest.fn()}>
        {null}
      </Sheet>,
    );

    expect(screen.queryByText('Log weight')).toBeNull();
  });

  test('hides the screens from TalkBack only while its container is mounted', async () => {
    const summary = <Text>Summary</Text>;
    await renderControl(
      <SheetProvider>
        {summary}
        <SheetContainer />
      </SheetProvider>,
    );
    expect(screen.queryByText('Summary')).toBeNull();

    screen.rerender(<SheetProvider>{summary}</SheetProvider>);

    expect(screen.getByText('Summary')).toBeOnTheScreen();
  });
});
