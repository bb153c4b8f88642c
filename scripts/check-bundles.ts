/** Reads the source maps that `npm run export` wrote, and fails if a bundle holds dev/. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const maps = readdirSync('dist', { recursive: true, encoding: 'utf8' }).filter((name) =>
  name.endsWith('.map'),
);
assert.equal(maps.length, 2, 'Expected one source map for iOS and one for Android');

for (const name of maps) {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(join('dist', name), 'utf8')));
  assert(sources.includes('/lib/device/billing.ts'), `${name} lacks the real billing`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
}
console.log('The release bundles hold the real services and nothing from dev/.');
