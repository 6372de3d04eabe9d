import { berlinClock, berlinInstant } from '@petri/contract/berlinTime';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { colors, sizes, typography } from '@/constants/theme';
import type { TimeInputProps } from './TimeInput';

const style: CSSProperties = {
  ...typography.input,
  minHeight: sizes.touch,
  flex: 1,
  minWidth: 0,
  padding: 0,
  border: 0,
  background: 'none',
  color: colors.text,
  colorScheme: 'dark',
};

function wallTime(instant: string): string {
  const { day, hour, minute } = berlinClock(new Date(instant));
  return `${day}T${[hour, minute].map((part) => String(part).padStart(2, '0')).join(':')}`;
}

export function TimeInput({ label, value, onChange }: TimeInputProps): ReactElement {
  // While a date is typed it is empty or in the year 2, and the field must not be reset meanwhile.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="datetime-local"
      aria-label={label}
      style={style}
      max="9999-12-31T23:59"
      value={typed ?? wallTime(value)}
      onBlur={() => setTyped(null)}
      onChange={({ target }) => {
        setTyped(target.value);
        const [, day, hour, minute] = /^([12]\d{3}-\d\d-\d\d)T(\d\d):(\d\d)/.exec(target.value) ?? [];
        if (day) onChange(berlinInstant(day, Number(hour), Number(minute)).toISOString());
      }}
    />
  );
}
