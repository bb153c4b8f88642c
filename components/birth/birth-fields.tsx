import { useApp } from '../../hooks/app-context';
import type { BirthForm } from '../../hooks/use-birth-form';
import { useToday } from '../../hooks/use-today';
import {
  EARLIEST_BIRTH_DATE,
  isSameBirthDetails,
  NO_BIRTH_DETAILS,
} from '../../lib/profile/birth-details';
import { TextField } from '../ui/field';
import { TextLink } from '../ui/text-link';

export function BirthFields({ form: { details, problems, change } }: { form: BirthForm }) {
  const { DateField, TimeField } = useApp().controls;
  const today = useToday();
  return (
    <>
      <DateField
        label="Birth date"
        value={details.birthDate}
        earliest={EARLIEST_BIRTH_DATE}
        latest={today}
        error={problems.birthDate}
        onChange={(birthDate) => change({ birthDate })}
      />
      <TimeField
        label="Birth time (optional)"
        value={details.birthTime}
        error={problems.birthTime}
        onChange={(birthTime) => change({ birthTime })}
      />
      <TextField
        label="Birthplace (optional)"
        value={details.birthPlaceLabel ?? ''}
        error={problems.birthPlaceLabel}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(birthPlaceLabel) => change({ birthPlaceLabel })}
      />
      {!isSameBirthDetails(details, NO_BIRTH_DETAILS) && (
        <TextLink
          role="button"
          label="Clear these details"
          onPress={() => change(NO_BIRTH_DETAILS)}
        />
      )}
    </>
  );
}
