import { useState, type ChangeEvent } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import type { DateInputProps } from './DateInput';

const MINUTE_MS = 60_000;

function toInstant(wallClock: string) {
  const moment = new Date(wallClock);
  return Number.isNaN(moment.getTime()) ? '' : moment.toISOString();
}

function toWallClock(instant: string) {
  if (!instant) return '';
  const moment = new Date(instant);
  const shifted = new Date(moment.getTime() - moment.getTimezoneOffset() * MINUTE_MS);
  return shifted.toISOString().slice(0, 16);
}

/** The browser's own date input. */
export function DateInput({ mode, value, onChange, ...props }: DateInputProps) {
  // A half-typed year such as 0002 does not survive the trip to an instant and back.
  const [typed, setTyped] = useState('');
  const isDate = mode === 'date';

  function shown() {
    if (isDate) return value;
    return toInstant(typed) === value ? typed : toWallClock(value);
  }

  return createElement('input', {
    type: isDate ? 'date' : 'datetime-local',
    value: shown(),
    max: isDate ? '9999-12-31' : '9999-12-31T23:59',
    onChange({ target }: ChangeEvent<HTMLInputElement>) {
      setTyped(target.value);
      onChange(isDate ? target.value : toInstant(target.value));
    },
    onBlur: props.onBlur,
    'aria-label': props.label,
    'aria-invalid': props.invalid,
    'aria-describedby': props.describedBy,
    style: [props.boxStyle, props.textStyle, { boxSizing: 'border-box', fontFamily: 'System' }],
  });
}
