import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/ui/button';
import { Field, FieldError, Input } from '../components/ui/field';
import { Screen } from '../components/ui/screen';
import { Text } from '../components/ui/text';
import { useStores } from '../hooks/app-context';
import { useShowOnDial } from '../hooks/use-show-on-dial';
import { parseIsoDate, type IsoDate } from '../lib/calendar/date';
import { readTypedDate, type TypedDate, type TypedDateProblem } from '../lib/calendar/typed-date';
import { SPACE } from '../lib/theme';

const FIELDS: { field: keyof TypedDate; label: string }[] = [
  { field: 'day', label: 'Day' },
  { field: 'month', label: 'Month' },
  { field: 'year', label: 'Year' },
];

function asTyped(date: IsoDate): TypedDate {
  const { day, month, year } = parseIsoDate(date);
  return { day: String(day), month: String(month), year: String(year) };
}

export default function GoToDateScreen() {
  const { browsedDate, today } = useStores().day.getState();
  const showOnDial = useShowOnDial();
  const [typed, setTyped] = useState(asTyped(browsedDate ?? today));
  const [problem, setProblem] = useState<TypedDateProblem | null>(null);

  function type(field: keyof TypedDate, text: string) {
    setTyped({ ...typed, [field]: text });
    setProblem(null);
  }

  function go() {
    const reading = readTypedDate(typed);
    if (reading.status === 'valid') showOnDial(reading.date);
    else setProblem(reading);
  }

  return (
    <Screen>
      <View style={styles.fields}>
        {FIELDS.map(({ field, label }) => (
          <View key={field} style={field === 'year' ? styles.wide : styles.narrow}>
            <Field label={label}>
              <Input
                aria-label={label}
                inputMode="numeric"
                selectTextOnFocus
                value={typed[field]}
                invalid={problem?.field === field}
                onChangeText={(text) => type(field, text)}
                onSubmitEditing={go}
              />
            </Field>
          </View>
        ))}
      </View>
      {problem && <FieldError message={problem.message} />}
      <Button label="Go" kind="main" onPress={go} />
      <Text variant="caption" color="muted">
        Enter a Gregorian date, the kind we use today, in any year from 1 to 9999. Before 15 October
        1582, Today also shows the Julian date that Europe used then.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACE.md },
  narrow: { flex: 5 },
  wide: { flex: 6 },
});
