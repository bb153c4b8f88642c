import { useState } from 'react';

import { TextLink } from '../ui/text-link';
import { SourcesSheet } from './sources-sheet';

export function CorrelationLink() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextLink
        label="Correlation: Caso–Nicholson · why uncertain?"
        centred
        onPress={() => setOpen(true)}
      />
      {open && <SourcesSheet onClosed={() => setOpen(false)} />}
    </>
  );
}
