import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DateFieldProps, TimeFieldProps } from '../../hooks/app-context';
import { localDateAt, type IsoDate } from '../../lib/calendar/date';
import { formatDate } from '../../lib/calendar/format';
import { PickerField } from './picker-field';

const OPENING_DATE = '2000-01-01';
const NOON = '12:00';

/** The pickers work in instants. Noon exists on every day, and no clock change moves its date. */
function localInstant(date: IsoDate, time = NOON): Date {
  return parseISO(`${date}T${time}`);
}

export function DateField({ value, earliest, latest, onChange, ...field }: DateFieldProps) {
  return (
    <PickerField
      {...field}
      chosen={value && formatDate(value)}
      picker={{
        mode: 'date',
        value: localInstant(value ?? OPENING_DATE),
        // Android stops at 1970 unless it is given both limits.
        minimumDate: localInstant(earliest),
        maximumDate: localInstant(latest),
      }}
      onPick={(instant) => onChange(localDateAt(instant))}
    />
  );
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps) {
  return (
    <PickerField
      {...field}
      chosen={value}
      picker={{ mode: 'time', value: localInstant(OPENING_DATE, value ?? NOON) }}
      onPick={(instant) => onChange(lightFormat(instant, 'HH:mm'))}
    />
  );
}
