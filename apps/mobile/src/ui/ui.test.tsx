import { zodResolver } from '@hookform/resolvers/zod';
import { calendarDate, state, zip } from '@insurance/domain/fields';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Linking } from 'react-native';
import { z } from 'zod';
import { Button, CallButton, ConfirmProvider } from '.';
import { Providers } from '../shell/Providers';
import { contrast } from './contrast';
import { FormDate, FormSelect, FormText, stateOptionsIn } from './form';
import { createTheme } from './theme';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const show = (element: React.ReactNode) =>
  render(
    <Providers>
      <ConfirmProvider>{element}</ConfirmProvider>
    </Providers>,
  );

test('text is readable in both themes, whatever colours the insurer picks', () => {
  const colour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  const tones = ['neutral', 'info', 'success', 'warning', 'danger'];
  const pairs = [
    ...['ink', 'inkMuted', 'accent', 'danger'].flatMap((ink) => [
      [ink, 'ground'],
      [ink, 'surface'],
    ]),
    ...tones.flatMap((tone) => [
      [tone, `${tone}Soft`],
      ['ink', `${tone}Soft`],
    ]),
    ['inkMuted', 'accentSoft'],
    ['onSign', 'sign'],
    ['onAccent', 'accent'],
    ['onCaution', 'caution'],
  ];
  fc.assert(
    fc.property(colour, colour, fc.boolean(), (brand, brandDark, dark) => {
      const { colors } = createTheme({ brand, brandDark }, dark);
      expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual(
        [],
      );
    }),
    { seed: 1 },
  );
});

function Address({ onSave }: { onSave: (values: object) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ zip, state, from: calendarDate })),
    defaultValues: { zip: '', state: '', from: '' },
  });
  return (
    <>
      <FormText control={control} name="zip" kind="zip" label="ZIP" />
      <FormSelect control={control} name="state" label="State" options={stateOptionsIn('en')} />
      <FormDate control={control} name="from" label="From" />
      <Button label="Save" onPress={handleSubmit((values) => onSave(values))} />
    </>
  );
}

test('fields word and announce their errors, and a picked day is the day that was shown', async () => {
  const onSave = jest.fn();
  show(<Address onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('ZIP'), '061');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Enter a 5-digit ZIP code.');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Enter a 5-digit ZIP code.',
    { queue: true },
  );

  fireEvent.changeText(screen.getByLabelText('ZIP'), '06103');
  fireEvent.press(screen.getByRole('combobox', { name: 'State' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Connecticut' }));
  fireEvent.press(screen.getByRole('button', { name: 'From' }));
  for (const hour of [0, 23]) {
    const picker = screen.UNSAFE_getByType('DateTimePicker' as never);
    fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 1, hour, 30));
    await screen.findByText('Mar 1, 2027');
  }
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() =>
    expect(onSave).toHaveBeenCalledWith({ zip: '06103', state: 'CT', from: '2027-03-01' }),
  );
});

test('a device that cannot call shows the number', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No app for tel:'));
  show(<CallButton phone="(800) 555-0100" />);
  fireEvent.press(screen.getByRole('button', { name: 'Call (800) 555-0100' }));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:8005550100');
  await screen.findByText(/cannot make calls/);
});

test('the second half of a double tap does not press the button that has come up under it', () => {
  const pay = jest.fn();
  show(
    <>
      <Button label="Review" onPress={() => {}} />
      <Button label="Pay" onPress={pay} />
    </>,
  );
  const clock = jest.spyOn(performance, 'now');
  function tap(name: string, at: number, pageY: number) {
    clock.mockReturnValue(at);
    const button = screen.getByRole('button', { name });
    fireEvent(button, 'pressIn', { nativeEvent: { pageX: 200, pageY } });
    fireEvent.press(button);
  }

  tap('Review', 0, 700);
  tap('Pay', 200, 705);
  expect(pay).not.toHaveBeenCalled();
  tap('Pay', 900, 705);
  tap('Review', 2000, 300);
  tap('Pay', 2200, 705);
  expect(pay).toHaveBeenCalledTimes(2);
  clock.mockRestore();
});
