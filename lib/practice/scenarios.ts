import { z } from 'zod';

import acatl from '../../assets/scenarios/acatl.json';
import atl from '../../assets/scenarios/atl.json';
import calli from '../../assets/scenarios/calli.json';
import cipactli from '../../assets/scenarios/cipactli.json';
import coatl from '../../assets/scenarios/coatl.json';
import cozcacuauhtli from '../../assets/scenarios/cozcacuauhtli.json';
import cuauhtli from '../../assets/scenarios/cuauhtli.json';
import cuetzpalin from '../../assets/scenarios/cuetzpalin.json';
import ehecatl from '../../assets/scenarios/ehecatl.json';
import itzcuintli from '../../assets/scenarios/itzcuintli.json';
import malinalli from '../../assets/scenarios/malinalli.json';
import mazatl from '../../assets/scenarios/mazatl.json';
import miquiztli from '../../assets/scenarios/miquiztli.json';
import ocelotl from '../../assets/scenarios/ocelotl.json';
import ollin from '../../assets/scenarios/ollin.json';
import ozomatli from '../../assets/scenarios/ozomatli.json';
import quiahuitl from '../../assets/scenarios/quiahuitl.json';
import tecpatl from '../../assets/scenarios/tecpatl.json';
import tochtli from '../../assets/scenarios/tochtli.json';
import xochitl from '../../assets/scenarios/xochitl.json';
import { pairForDate, type CountedPair } from '../calendar/count';
import { itemAt } from '../item-at';
import { aspectSchema } from './aspects';
import type { PracticeEntry } from './entry';

const choiceSchema = z.object({ label: z.string(), aspect: aspectSchema, reflection: z.string() });

const scenarioSchema = z.object({
  id: z.string(),
  signIndex: z.int(),
  body: z.string(),
  choices: z.array(choiceSchema).length(3),
});

export type Scenario = z.infer<typeof scenarioSchema>;

/** In the order of the signs. Saved entries point at ids and choice indexes: never reuse them. */
const POOLS = [
  cipactli,
  ehecatl,
  calli,
  cuetzpalin,
  coatl,
  miquiztli,
  mazatl,
  tochtli,
  atl,
  itzcuintli,
  ozomatli,
  malinalli,
  acatl,
  ocelotl,
  cuauhtli,
  cozcacuauhtli,
  ollin,
  tecpatl,
  quiahuitl,
  xochitl,
];

/** With 13 scenarios a sign, this rule gives each number its own. */
export function scenarioFor({ signIndex, countDay }: CountedPair): Scenario {
  const pool = itemAt(POOLS, signIndex);
  return scenarioSchema.parse(itemAt(pool, countDay % pool.length));
}

/** Null if the entry came in a backup from a release with scenarios that this one lacks. */
export function scenarioOfEntry({ signIndex, scenarioId }: PracticeEntry): Scenario | null {
  const scenario = itemAt(POOLS, signIndex).find(({ id }) => id === scenarioId);
  return scenario ? scenarioSchema.parse(scenario) : null;
}

export function entryForChoice(
  choice: Pick<PracticeEntry, 'id' | 'localDate' | 'choiceIndex' | 'createdAt'>,
): PracticeEntry {
  const pair = pairForDate(choice.localDate);
  const scenario = scenarioFor(pair);
  const { aspect } = itemAt(scenario.choices, choice.choiceIndex);
  return { ...choice, ...pair, scenarioId: scenario.id, aspect };
}
