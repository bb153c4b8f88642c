import { describeOffset } from '../../lib/calendar/correlations';
import { ANCHOR_JDN, pairAfterAnchor } from '../../lib/calendar/count';
import { formatCalendarDate } from '../../lib/calendar/format';
import { gregorianFromJdn, julianFromJdn } from '../../lib/calendar/julian-day';
import { pairGloss, pairName } from '../../lib/content/sign-names';
import { Panel } from '../ui/panel';
import { Section } from '../ui/section';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { BundledBooks, CorrelationStudies } from './bibliography';
import { CorrelationTable } from './correlation-table';

export function SourcesSheet({ onClosed }: { onClosed(): void }) {
  const anchor = pairAfterAnchor(0);
  return (
    <Sheet title="Sources" onClosed={onClosed}>
      <Text>
        A correlation ties the 260-day count to our calendar through one day known in both. Scholars
        disagree on the exact tie. Citlali follows Caso and Nicholson.
      </Text>
      <Panel accessible>
        <Text variant="overline" color="muted">
          The anchor: the fall of Tenochtitlan
        </Text>
        <Text variant="title">
          {pairName(anchor)}, {pairGloss(anchor)}
        </Text>
        <Text>
          {formatCalendarDate(julianFromJdn(ANCHOR_JDN))} in the Julian calendar of the time, which
          is {formatCalendarDate(gregorianFromJdn(ANCHOR_JDN))} in our Gregorian one.
        </Text>
      </Panel>

      <Section title="Other correlations">
        <CorrelationTable valueFor={describeOffset} />
      </Section>

      <Section title="The books we quote">
        <Text>
          These books are a century old or more, and carry the prejudice of their time. We leave out
          the racist asides and misleading errors that we found, and change no word of the rest. The
          Nahua, whose calendar this is, are a living people.
        </Text>
        <BundledBooks />
        <Text variant="caption" color="muted">
          All six are in the public domain, transcribed by Project Gutenberg volunteers.
        </Text>
      </Section>

      <Section title="Further reading">
        <CorrelationStudies />
      </Section>
    </Sheet>
  );
}
