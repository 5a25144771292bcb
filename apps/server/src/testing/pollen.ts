/** Local stand-ins for the DWD, Open-Meteo and Expo's push service, in the shapes that they document. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const days = (today, tomorrow = today, dayafter_to = tomorrow) => ({ today, tomorrow, dayafter_to });

export const dwdFile = (date: string, ...birch: string[]) => ({
  last_update: `${date} 11:00 Uhr`,
  content: [
    {
      region_id: 50,
      partregion_id: -1,
      Pollen: { Birke: days(...birch), Graeser: days('0-1'), Beifuss: days('0') },
    },
    { region_id: 40, partregion_id: 41, Pollen: { Birke: days('0') } },
  ],
});

/** Four days of hours from local midnight, two hours east of UTC. */
export const openMeteoReply = (date: string, birchAt: (hour: number) => number | null) => {
  const hours = Array.from({ length: 96 }, (_, hour) => hour);
  return {
    utc_offset_seconds: 7200,
    hourly: {
      time: hours.map((hour) => Date.parse(date) / 1000 + (hour - 2) * 3600),
      birch_pollen: hours.map(birchAt),
      olive_pollen: hours.map(() => null),
    },
  };
};

export async function startOutside() {
  const state = { dwd: undefined, openMeteo: undefined, pushIsDown: false, requests: [], pushes: [] };
  const dead = {
    status: 'error',
    message: 'ExpoPushToken[…] is gone',
    details: { error: 'DeviceNotRegistered' },
  };
  function answer(url: string, body: string) {
    if (url.startsWith('/dwd')) return state.dwd;
    if (url.startsWith('/open-meteo')) return state.openMeteo;
    if (state.pushIsDown) return undefined;
    if (url.endsWith('/getReceipts'))
      return {
        data: Object.fromEntries(
          JSON.parse(body).ids.map((id) => [id, id.includes('dying') ? dead : { status: 'ok' }]),
        ),
      };
    state.pushes.push(...JSON.parse(body));
    return {
      data: JSON.parse(body).map(({ to }) => (to.includes('dead') ? dead : { status: 'ok', id: to })),
    };
  }
  const server = createServer(async (request, response) => {
    state.requests.push(request.url);
    const reply = answer(request.url, await text(request));
    if (reply !== 'never') response.writeHead(reply ? 200 : 500).end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(state, {
    env: {
      DWD_URL: `${url}/dwd`,
      OPEN_METEO_URL: `${url}/open-meteo`,
      OPEN_METEO_KEY: 'key',
      EXPO_BASE_URL: url,
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  });
}
