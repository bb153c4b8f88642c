import { parseISO } from 'date-fns/parseISO';

import type { DateFieldProps, TimeFieldProps } from '../../hooks/app-context';
import { localDateAt, type IsoDate } from '../../lib/calendar/date';
import { formatDate } from '../../lib/calendar/format';
import { PickerField } from './picker-field';

const OPENING_DATE = '2000-01-01';
const NOON = '12:00';

/** The pickers work in instants. Noon exists on every day, and no clock change moves its date. */
function localNoon(date: IsoDate): Date {
  return parseISO(`${date}T${NOON}`);
}

export function DateField({ value, earliest, latest, onChange, ...field }: DateFieldProps) {
  return (
    <PickerField
      {...field}
      chosen={value && formatDate(value)}
      picker={{
        mode: 'date',
        value: localNoon(value ?? OPENING_DATE),
        // Android stops at 1970 unless it is given both limits.
        minimumDate: localNoon(earliest),
        maximumDate: localNoon(latest),
      }}
      onPick={(instant) => onChange(localDateAt(instant))}
    />
  );
}

/** In UTC, because Hermes and the system can disagree on a zone's offset on a past date. */
export function TimeField({ value, onChange, ...field }: TimeFieldProps) {
  const instant = parseISO(`${OPENING_DATE}T${value ?? NOON}Z`);
  return (
    <PickerField
      {...field}
      chosen={value}
      picker={{ mode: 'time', value: instant, timeZoneName: 'UTC' }}
      onPick={(picked) => onChange(picked.toISOString().slice(11, 16))}
    />
  );
}
