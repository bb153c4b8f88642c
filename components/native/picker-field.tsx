import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Button } from '../ui/button';
import { Field, useInputStyle } from '../ui/field';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface PickerFieldProps {
  label: string;
  error?: string;
  /** The chosen value in words, or null while there is none. */
  chosen: string | null;
  picker: {
    mode: 'date' | 'time';
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    timeZoneName?: string;
  };
  onPick(value: Date): void;
}

/** A field that opens the system's picker: a dialog on Android, wheels under the field on iOS. */
export function PickerField({ label, error, chosen, picker, onPick }: PickerFieldProps) {
  const [showsWheels, setShowsWheels] = useState(false);
  const text = chosen ?? `Choose a ${picker.mode}`;
  const onValueChange = (_event: unknown, value: Date) => onPick(value);

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // A calendar page is a slow way to a birth year.
      const display = picker.mode === 'date' ? 'spinner' : 'default';
      DateTimePickerAndroid.open({ ...picker, display, onValueChange });
    } else {
      // The wheels report only a change, so the value that they open on counts as chosen.
      if (chosen === null) onPick(picker.value);
      setShowsWheels(chosen === null || !showsWheels);
    }
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={open}
        style={useInputStyle(error !== undefined)}
      >
        <Text color={chosen === null ? 'muted' : 'ink'}>{text}</Text>
      </Touchable>
      {showsWheels && chosen !== null && (
        <>
          <DateTimePicker {...picker} display="spinner" onValueChange={onValueChange} />
          <Button label="Done" onPress={() => setShowsWheels(false)} />
        </>
      )}
    </Field>
  );
}
