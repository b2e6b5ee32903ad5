import { z } from 'zod/v3';

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  rateLimitPerMinute: number;
  trustedProxies: string[];
}

// An unencoded "/", "?" or "#" in the password ends the URL's authority early. Part of the
// password is then parsed as the host or the database name, which connection errors print.
const DATABASE_URL_PATTERN = /^postgres(ql)?:\/\/[^/?#]*([/?][^@#]*)?$/;
const DATABASE_URL_FORMAT = 'postgres://user:password@host:port/database';

const addressRangeSchema = z.union([z.string().ip(), z.string().cidr()]);

/** Fastify rejects the prefix length 0, which would trust every client. */
function isProxyRange(value: string): boolean {
  return addressRangeSchema.safeParse(value).success && !value.endsWith('/0');
}

function createIntegerSchema(min: number, max: number): z.ZodType<number, z.ZodTypeDef, string> {
  return z
    .string()
    .refine(
      value => /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max,
      value => ({ message: `must be an integer from ${min} to ${max}, received "${value}"` }),
    )
    .transform(Number);
}

const proxyRangeSchema = z
  .string()
  .trim()
  .refine(isProxyRange, value => ({
    message: `must list IP addresses or CIDR ranges narrower than /0, received "${value}"`,
  }));

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ required_error: `must be set to ${DATABASE_URL_FORMAT}` })
    .regex(DATABASE_URL_PATTERN, `must be ${DATABASE_URL_FORMAT} with each part percent-encoded`),
  HOST: z.string().trim().min(1, 'must not be empty').default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default('3000'),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default('60'),
  TRUSTED_PROXIES: z
    .string()
    .default('')
    .transform(list => (list === '' ? [] : list.split(',')))
    .pipe(z.array(proxyRangeSchema)),
});

/** Throws one error that names every invalid variable. It never quotes `DATABASE_URL`. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(error.issues.map(issue => `${issue.path[0]} ${issue.message}`).join('; '));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: data.TRUSTED_PROXIES,
  };
}
