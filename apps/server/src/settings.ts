import { z } from 'zod';

const environment = z.object({ PORT: z.coerce.number().int().min(0).max(65535).default(3000) });

export function readSettings(env: NodeJS.ProcessEnv) {
  const parsed = environment.safeParse(env);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return { port: parsed.data.PORT };
}
