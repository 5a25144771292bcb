/** A deployment has the DWD's feed and push on. In local mode, each is off unless it is pointed at loopback. */
import { z } from 'zod';

const address = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

export const pollenEnvironment = {
  DWD_URL: z.literal('off').or(address).optional(),
  OPEN_METEO_KEY: z.string().optional(),
  OPEN_METEO_URL: address.optional(),
  /** Read by Expo's SDK itself. */
  EXPO_BASE_URL: address.optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
};

type Environment = z.infer<z.ZodObject<typeof pollenEnvironment>> & { PUBLIC_URL?: string };

export function pollenSettings(env: Environment) {
  const ifDeployed = (url: string) => (env.PUBLIC_URL ? url : undefined);
  const dwdUrl =
    env.DWD_URL ?? ifDeployed('https://opendata.dwd.de/climate_environment/health/alerts/s31fg.json');
  const url =
    env.OPEN_METEO_URL ?? ifDeployed('https://customer-air-quality-api.open-meteo.com/v1/air-quality');
  return {
    dwdUrl: dwdUrl === 'off' ? undefined : dwdUrl,
    openMeteo: url && env.OPEN_METEO_KEY ? { url, key: env.OPEN_METEO_KEY } : undefined,
    push: env.PUBLIC_URL || env.EXPO_BASE_URL ? { accessToken: env.EXPO_ACCESS_TOKEN } : undefined,
  };
}
