import { dateIn, formatDate, formatInstant } from '@insurance/domain/dates';
import { localeOf, type Language } from '@insurance/domain/language';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text, type TextStyle, type ViewStyle } from 'react-native';

export interface DateInputProps {
  /** With `date` the value is `YYYY-MM-DD`, with `datetime` an ISO instant. Empty is none yet. */
  mode: 'date' | 'datetime';
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  label: string;
  placeholder: string;
  language: Language;
  invalid: boolean;
  describedBy?: string;
  boxStyle: ViewStyle;
  textStyle: TextStyle;
}

// A picker works in the device's zone. Noon is on the same day there whatever the clocks do.
const noonOn = (date: string) => new Date(`${date}T12:00:00`);

/** The phone's own picker: wheels under the field on iOS, dialogs on Android. */
export function DateInput(props: DateInputProps) {
  const { mode, value, onChange, label, language } = props;
  const [wheelsOpen, setWheelsOpen] = useState(false);
  const isDate = mode === 'date';

  function moment() {
    if (!value) return new Date();
    return isDate ? noonOn(value) : new Date(value);
  }

  function choose(_event: unknown, chosen: Date) {
    onChange(isDate ? dateIn(undefined, chosen) : chosen.toISOString());
  }

  function askForTime(_event: unknown, day: Date) {
    DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: choose });
  }

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      const onValueChange = isDate ? choose : askForTime;
      DateTimePickerAndroid.open({ mode: 'date', value: moment(), onValueChange });
      return;
    }
    // Wheels report only a turn, so what they first show has to count as chosen.
    if (!value) choose(null, moment());
    setWheelsOpen(!wheelsOpen);
  }

  const format = isDate ? formatDate : formatInstant;
  const shown = value ? format(value, language) : props.placeholder;

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={[props.boxStyle, { justifyContent: 'center' }]}
      >
        <Text style={props.textStyle}>{shown}</Text>
      </Pressable>
      {wheelsOpen && (
        <DateTimePicker
          mode={mode}
          display="spinner"
          locale={localeOf[language]}
          value={moment()}
          onValueChange={choose}
        />
      )}
    </>
  );
}
