import {z} from 'zod';

const ENCRYPTION_KEY_BYTE_COUNT = 32;

const requiredText = z.string({error: 'is required'});
const httpUrl = z.url({protocol: /^https?$/, error: 'must be an http: or https: URL'});

/** Every environment variable. A command picks those that it needs. */
export const environmentSchema = z.object({
  DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z
    .union([
      z.string().regex(/^\d+$/).transform(Number),
      z.stringbool({truthy: ['true'], falsy: ['false']}),
      z.string(),
    ])
    .default(false),
  DATA_ENCRYPTION_KEY: requiredText
    .transform(text => Buffer.from(text, 'base64'))
    .refine(
      key => key.length === ENCRYPTION_KEY_BYTE_COUNT,
      `must be ${ENCRYPTION_KEY_BYTE_COUNT} bytes in base64`,
    ),
  ROUTING_TILES_DIRECTORY: requiredText.optional(),
  OSRM_URL: httpUrl.optional(),
  ATTACHMENTS_DIRECTORY: requiredText,
  SMPP_URL: z.url({protocol: /^s?smpp$/, error: 'must be an smpp: or ssmpp: URL'}).optional(),
  SMS_SENDER: z.string().max(15).optional(),
  WEATHER_URL: httpUrl.optional(),
});

export const configSchema = environmentSchema
  .refine(
    config => Boolean(config.TLS_CERT_FILE) === Boolean(config.TLS_KEY_FILE),
    'Set TLS_CERT_FILE and TLS_KEY_FILE together',
  )
  .refine(
    config => config.TLS_CERT_FILE ?? config.TRUST_PROXY,
    'Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY',
  )
  .refine(
    config => config.ROUTING_TILES_DIRECTORY ?? config.OSRM_URL,
    'Set ROUTING_TILES_DIRECTORY or OSRM_URL',
  )
  .refine(
    config => Boolean(config.SMPP_URL) === Boolean(config.SMS_SENDER),
    'Set SMPP_URL and SMS_SENDER together',
  );

export type Config = z.output<typeof configSchema>;

/** Throws an error that lists every invalid variable. An empty value counts as unset. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv = process.env,
): Output {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const lines = result.error.issues.map(issue => [...issue.path, issue.message].join(' '));
    throw new Error(`Invalid configuration:\n  ${lines.join('\n  ')}`);
  }
  return result.data;
}
