import { useState } from 'react';

import { TextField } from '../../components/ui/field';
import type { DateFieldProps, TimeFieldProps } from '../../hooks/app-context';

/** The system's pickers draw nothing in a browser. This reports text once it fills the pattern. */
function TypedField({
  label,
  value,
  error,
  pattern,
  onChange,
}: TimeFieldProps & { pattern: string }) {
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function type(text: string) {
    const isComplete = text.length === pattern.length;
    setUnfinished(isComplete ? null : text);
    if (isComplete) onChange(text);
  }

  return (
    <TextField
      label={label}
      error={error}
      placeholder={pattern}
      value={unfinished ?? value ?? ''}
      onChangeText={type}
    />
  );
}

export function DateField(props: DateFieldProps) {
  return <TypedField {...props} pattern="YYYY-MM-DD" />;
}

export function TimeField(props: TimeFieldProps) {
  return <TypedField {...props} pattern="HH:MM" />;
}
