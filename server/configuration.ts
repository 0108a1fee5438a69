import { z } from "zod";

function requireVariable(example: string): z.ZodString {
  const error = `is required, for example ${example}`;
  return z.string({ error }).min(1, { error, abort: true });
}

export const databaseConfigurationSchema = z.object({
  DATABASE_URL: requireVariable("postgres://user:password@localhost:5432/limpkin").regex(
    /^postgres(ql)?:\/\//,
    "must start with postgres://",
  ),
});

export const serverConfigurationSchema = databaseConfigurationSchema.extend({
  SMTP_URL: requireVariable("smtps://user:password@mail.example.com").regex(
    /^smtps?:\/\//,
    "must start with smtp:// or smtps://",
  ),
  MAIL_FROM: requireVariable('"Limpkin <sign-in@example.com>"').includes("@", "must contain an address"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(8080),
  HOST: z.string().min(1).default("127.0.0.1"),
  CHART_OUTPUT_DIR: z.string().min(1).optional(),
  TRUSTED_PROXIES: z.string().min(1).optional(),
});

/** The error names each missing or invalid variable but not its value, which may hold a password. */
export function parseConfiguration<Configuration>(
  schema: z.ZodType<Configuration>,
  environment: Record<string, string | undefined>,
): Configuration {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")} ${issue.message}`);
  throw new Error(["Invalid configuration:", ...lines].join("\n"));
}
