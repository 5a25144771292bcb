import { setTimeout } from 'node:timers/promises';

/** Tries until `attempt` no longer throws. For code that also runs outside a test runner. */
export async function eventually<T>(attempt: () => T | Promise<T>, timeoutMs = 50_000): Promise<T> {
  for (const end = Date.now() + timeoutMs; ; await setTimeout(100)) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > end) throw error;
    }
  }
}
