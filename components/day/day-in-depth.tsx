import { pairForDate, positionInCount } from '../../lib/calendar/count';
import type { IsoDate } from '../../lib/calendar/date';
import { nightLordForDate } from '../../lib/calendar/night-lord';
import { DAYS_IN_COUNT } from '../../lib/calendar/pair';
import { solarDateFor } from '../../lib/calendar/solar-year';
import { trecenaOf } from '../../lib/calendar/trecena';
import { nightLord } from '../../lib/content/night-lords';
import { dayNumber, NUMERAL_SOURCES } from '../../lib/content/numbers';
import { pairGloss, pairName, signName } from '../../lib/content/sign-names';
import { daySign } from '../../lib/content/signs';
import { trecenaPatron } from '../../lib/content/trecenas';
import { veintena, YEAR_SOURCES } from '../../lib/content/veintenas';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { FactRow } from './fact-row';
import { TrecenaDays } from './trecena-days';

interface DayInDepthProps {
  date: IsoDate;
  onPickDate(date: IsoDate): void;
}

export function DayInDepth({ date, onPickDate }: DayInDepthProps) {
  const pair = pairForDate(date);
  const sign = daySign(pair.signIndex);
  const number = dayNumber(pair.number);
  const trecena = trecenaOf(pair);
  const solar = solarDateFor(date);
  const fullName = {
    name: `${number.nahuatl} ${signName(pair.signIndex).nahuatl}`,
    gloss: `roughly “${number.pronunciation} ${sign.pronunciation}”`,
    sources: NUMERAL_SOURCES,
  };
  const year = { name: pairName(solar.year), gloss: pairGloss(solar.year), sources: YEAR_SOURCES };

  return (
    <>
      <Section title={`Trecena of ${pairName(trecena.firstDay)}`}>
        <Text color="muted">
          A trecena is a run of 13 days. This is number {trecena.ordinal} of the 20.
        </Text>
        <TrecenaDays date={date} onPick={onPickDate} />
        <FactRow label="Patron of the trecena" fact={trecenaPatron(trecena.ordinal)} />
      </Section>

      <Section title={`Day ${positionInCount(pair) + 1} of ${DAYS_IN_COUNT}`}>
        <FactRow label="In Nahuatl" fact={fullName} />
        <FactRow label="Patron of the sign" fact={sign.patron} />
        <FactRow label="Direction" fact={sign.direction} />
        <FactRow label="Lord of the Day" fact={number.lordOfDay} />
        <FactRow
          label="Lord of the Night"
          fact={nightLord(nightLordForDate(date))}
          note="We count the nine lords from 1 Cipactli. Scholars use other schemes too."
        />
      </Section>

      <Section title="The solar year">
        <FactRow label="Year" fact={year} />
        <FactRow
          label={`Day ${solar.day} of`}
          fact={veintena(solar.veintena)}
          note="The year has 18 veintenas, or 20-day months, and five days over."
        />
      </Section>
    </>
  );
}
