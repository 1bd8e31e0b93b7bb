import { z } from 'zod';

const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

const configSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
  FEEDBACK_FROM: z.email({ pattern: z.regexes.html5Email, error: 'must be an email address' }),
  FEEDBACK_TO: z.email({ pattern: z.regexes.html5Email, error: 'must be an email address' }),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(3000),
  RATE_LIMIT_MAX: z.coerce.number('must be a positive integer').int().positive().default(60),
  TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
});

export type Config = z.infer<typeof configSchema>;

/** The error names every invalid variable and no value, because URLs contain passwords. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
