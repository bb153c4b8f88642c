import { z } from 'zod';

/** The app gives up at 30 s, so the server stops paying for an answer a little before. */
const LONGEST_DEADLINE_MS = 25_000;

const wholeNumber = (min: number, max = Number.MAX_SAFE_INTEGER) =>
  z.coerce.number().int().min(min).max(max);

const proxyRange = z
  .union([z.cidrv4(), z.cidrv6()], 'must be a CIDR range, such as 10.0.0.0/8')
  .refine(
    (range) => !range.endsWith('/0'),
    'must not trust everyone, or any caller can forge an address',
  );

const settingsSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyRange))
    .default([]),
  IPV6_PREFIX_LENGTH: wholeNumber(32, 64).default(64),

  ASK_MODEL_API_KEY: z.string('must be set to an Anthropic API key'),
  ASK_MODEL_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://api.anthropic.com'),
  ASK_MODEL: z.string().default('claude-sonnet-5-6'),
  ASK_DEADLINE_MS: wholeNumber(1, LONGEST_DEADLINE_MS).default(LONGEST_DEADLINE_MS),

  ASK_LIMIT_PER_MINUTE: wholeNumber(1).default(10),
  ASK_LIMIT_PER_DAY: wholeNumber(1).default(100),
  ASK_LIMIT_OVERALL_PER_DAY: wholeNumber(1).default(5000),
  REPORT_LIMIT_PER_MINUTE: wholeNumber(1).default(5),
  REPORT_LIMIT_PER_DAY: wholeNumber(1).default(20),
  REPORT_LIMIT_OVERALL_PER_DAY: wholeNumber(1).default(1000),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each wrong variable, and never its value. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  // Hosting dashboards leave a cleared variable blank, not unset.
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(problems.join('\n'));
}
