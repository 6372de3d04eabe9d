import { berlinZone } from '@petri/contract/berlinTime';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useLanguage } from '@/store/preferences';

export interface TimeInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function TimeInput({ label, value, onChange }: TimeInputProps): ReactElement {
  const format = useFormat();
  const language = useLanguage();
  const picker = {
    value: new Date(value),
    maximumDate: new Date(),
    timeZoneName: berlinZone,
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString()),
  };
  if (Platform.OS === 'ios') {
    const locale = language === 'de' ? 'de-DE' : 'en-GB';
    return (
      <DateTimePicker
        {...picker}
        mode="datetime"
        display="compact"
        themeVariant="dark"
        accentColor={colors.primary}
        locale={locale}
        aria-label={label}
      />
    );
  }
  // Android has one dialog for the date and another for the time.
  const open = (mode: 'date' | 'time'): void =>
    DateTimePickerAndroid.open({ ...picker, mode, is24Hour: true });
  return (
    <Row gap="xs">
      <Chip label={format.date(value)} onPress={() => open('date')} />
      <Chip label={format.time(value)} onPress={() => open('time')} />
    </Row>
  );
}
