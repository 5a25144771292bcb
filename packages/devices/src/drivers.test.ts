import { modelBlow } from '@asthma-diary/core/spirometry/modelBlow';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sigUuid } from './bluetooth';
import { drivers, driversFor } from './drivers';
import { MDC, UNIT } from './drivers/sigGhs';
import { CLASS } from './protocol/observations';
import { decodeAll, replay } from './replay';
import {
  body,
  bundle,
  createSegmenter,
  flowSamples,
  numeric,
  readingStatus,
} from './simulators/observations';
import { inPieces } from './simulators/peripheral';

const driver = (id: string) => drivers.find((driver) => driver.id === id);
const bytes = (packet: string | number[]) =>
  typeof packet === 'string' ? Buffer.from(packet, 'hex') : Uint8Array.from(packet);
const decode = (id: string, ...packets) => decodeAll(driver(id), packets.map(bytes));
const accepted = (id: string, ...packets) =>
  replay(driver(id), packets.map(bytes)).map(({ type, value }) => `${type} ${value}`);
const clock = (time: string) => Date.parse(`${time}Z`);

const MODEL_F =
  '024654443030303031323934303633363333393930393134303430303030303030393530393030303031333035323831303434313830393233036a';
const MODEL_G =
  '0247544431323334353637564954343230323839333237343830303638333935333830343230303836313030303830303530303330313331303235313233303330303931320312';

/** Published with open-source clients. docs/devices.md says which were captured from a device. */
const PACKETS: [string, string, object?][] = [
  [
    'sig-weight',
    '0e783eea07050c12353601ee002607',
    { value: 79.96, clock: clock('2026-05-12T18:53:54'), user: 1 },
  ],
  ['sig-weight', '025433ea070816082a24', { value: 65.7, clock: clock('2026-08-22T08:42:36') }],
  ['sig-weight', '024033ea070816082b0b', { value: 65.6, clock: clock('2026-08-22T08:43:11') }],
  [
    'sig-weight',
    '0e403dea07010f081e00020001d606',
    { value: 78.4, clock: clock('2026-01-15T08:30:00'), user: 2 },
  ],
  ['sig-weight', '018443', { value: 78.399 }], // 172.84 lb
  ['sig-weight', '00ffff', { event: 'unreadable' }],
  ['sig-weight', '0e403dea07'],
  ['mi-scale-v1', '229e43e507040b101301', { value: 86.55, clock: clock('2021-04-11T16:19:01') }],
  ['mi-scale-v1', 'a22044b20701010a1a15'],
  ['mi-scale-v1', '821400e507040b101708'],
  ['mi-scale-v2', '0226b20705040f0201ac018642', { value: 85.15, clock: clock('1970-05-04T15:02:01') }],
  ['mi-scale-v2', '0204b207010112101a0000a852'],
  ['mi-scale-v2', '0204b2070103131a130000ac49'],
  [
    'sig-plx-spot',
    '1761006000e10701010122132000200000',
    { value: 97, pulse: 96, clock: clock('2017-01-01T01:34:19') },
  ],
  ['berrymed-bci', '8732054862', { value: 98, pulse: 72 }],
  ['berrymed-bci', '8332054862', { value: 98, pulse: 72 }],
  ['berrymed-bci', '0732054862'],
  ['berrymed-bci', '0102038732054862', { value: 98, pulse: 72 }],
  ['vitalograph-4000', MODEL_F, { pef: undefined, fev1: 3.63, verdict: 'good' }],
  ['vitalograph-4000', MODEL_G, { pef: 420, fev1: 3.27, verdict: 'good' }],
];

test.each(PACKETS.map(([id, hex, event]) => ({ id, hex, event })))('$id decodes $hex', ({ id, hex, event }) =>
  expect(decode(id, hex)).toMatchObject(event ? [event] : []),
);

test.each([
  ['mi-scale-v1', '238443e507040b101301', ['weight 78.399']], // pounds
  ['mi-scale-v1', '329e43e507040b101301', ['weight 86.55']], // jin
  ['mi-scale-v2', '0326b20705040f0201ac018443', ['weight 78.399']],
  ['sig-weight', '00d007', []], // 10 kg
  ['sig-plx-spot', '00cbf34800', ['spo2 97.1']],
  ['sig-plx-spot', '00ff074800', []], // not a number
  ['sig-plx-spot', '02610048000080', []], // invalid
  ['sig-plx-spot', '0461004800000800', []], // not on the user
  ['sig-plx-continuous', '1f600048005f004900610047002000200000e0f1', ['spo2 96']],
  ['sig-plx-continuous', '04600048004000', []], // early estimate
  ['berrymed-bci', '8732154862', []], // no finger
  ['berrymed-bci', '873205487f', []],
])('%s accepts from %s: %j', (id, hex, values) => expect(accepted(id, hex)).toEqual(values));

test.each([
  ['vitalograph-4000', MODEL_G],
  ['sig-weight', '025433ea070816082a24'],
  ['mi-scale-v1', '229e43e507040b101301'],
])('%s passes a repeated result on once', (id, hex) => expect(decode(id, hex, hex)).toHaveLength(1));

test('Xiaomi and Beurer both advertise the weight service, and are told apart', () => {
  const service = sigUuid(0x181d);
  const first = (size: number) =>
    driversFor({ id: '', name: '', services: [service], serviceData: { [service]: new Uint8Array(size) } })[0]
      .id;
  expect([first(10), first(1)]).toEqual(['mi-scale-v1', 'sig-weight']);
});

const resplit = (all: number[], cuts: number[]) =>
  [0, ...cuts.map((cut) => cut % all.length).sort((a, b) => a - b)].map((from, index, starts) =>
    all.slice(from, starts[index + 1]),
  );

describe('a spirometer on the open standard', () => {
  const { interval, flows } = modelBlow({ pef: 450, fvc: 3.6, seconds: 5 });
  const stream = inPieces(flows, 10).map((piece) => flowSamples(piece, interval));
  const results = (status?: number) => [
    numeric(MDC.pef, UNIT.litresPerSecond, 7, status),
    numeric(MDC.fev1, UNIT.millilitres, 3100, status),
  ];
  const packetsOf = (...bodies: number[][]) => bodies.flatMap(createSegmenter());
  const from = (...bodies: number[][]) => accepted('sig-ghs', ...packetsOf(...bodies));

  test('sends what the manual shows', () => {
    const [flow, result] = [
      '03 04 2100 0100 d4500200 e00b 010000fd ecffff00 640000fc 01 02 02000000 f055 c05d',
      '07 ff 2800 0000 02  01 1100 0900 08540200 0000 000c a4010000  01 1100 0900 0a540200 0000 4006 360100fe',
    ].map((spaced) => spaced.replaceAll(' ', ''));
    expect(decode('sig-ghs', flow)).toEqual([
      { event: 'flow', trace: { interval: 0.01, flows: [expect.closeTo(2), expect.closeTo(4)] } },
      expect.anything(),
    ]);
    expect(accepted('sig-ghs', flow, result)).toEqual(['pef 420', 'fev1 3.1']);
  });

  test('has its own values come first, in any of its units, bundled or not', () => {
    expect(from(...stream, bundle(results()))).toEqual(['pef 420', 'fev1 3.1']);
    expect(from(...results(), ...results())).toEqual(['pef 420', 'fev1 3.1', 'pef 420', 'fev1 3.1']);
  });

  test('may send a compound', () => {
    const component = ([, , , , , ...rest]: number[]) => [
      ...rest.slice(0, 4),
      CLASS.numeric,
      ...rest.slice(4),
    ];
    expect(from(body(CLASS.compound, {}, [2, ...results().flatMap(component)]))).toEqual([
      'pef 420',
      'fev1 3.1',
    ]);
  });

  test('may send a curve alone, which is measured unless a packet of it is lost', () => {
    expect(from(...stream)).toEqual(['pef 450', expect.stringMatching(/^fev1 3\.1/)]);
    expect(accepted('sig-ghs', ...packetsOf(...stream).filter((_, index) => index !== 20))).toEqual([]);
  });

  test('has its own flag come first, and the curve judged without one', () => {
    const cutShort = stream.slice(0, 5);
    expect(from(...cutShort, bundle(results()))).toEqual([]);
    expect(from(...cutShort, bundle(results(0)))).toHaveLength(2);
    for (const status of [0x01, 0x02, 0x10]) expect(from(bundle(results(status)))).toEqual([]);
    expect(from(...stream, bundle([...results(0), readingStatus([217724])]))).toEqual([]);
    expect(from(...stream, bundle([...results(), readingStatus([217725])]))).toHaveLength(2);
  });

  test('may refuse a blow without giving values', () =>
    expect(decode('sig-ghs', ...packetsOf(readingStatus([217721])))).toMatchObject([
      { event: 'blow', verdict: 'earlyStop' },
    ]));

  test('may use packets of any size', () =>
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 514 }), (size) => {
        expect(accepted('sig-ghs', ...createSegmenter(size)(bundle(results())))).toEqual([
          'pef 420',
          'fev1 3.1',
        ]);
      }),
    ));

  test('never crashes the driver with damaged observations', () => {
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 3 });
    fc.assert(
      fc.property(
        fc.constantFrom(stream[1], bundle([...results(0), readingStatus([1])])),
        damage,
        (whole, changes) => {
          const damaged = [...whole];
          for (const [place, byte] of changes) damaged[place % damaged.length] = byte;
          for (const value of from(damaged)) expect(value).toMatch(/^(pef|fev1) \d/);
        },
      ),
      { numRuns: 2000 },
    );
  });
});

test.each([
  ['vitalograph-4000', `ffff${MODEL_G.slice(0, 40)}${MODEL_G}${MODEL_F}`, 2],
  ['berrymed-bci', '0548628732054862873205486187', 2],
])('%s decodes the same however the bytes are split', (id, hex, count) => {
  expect(decode(id, hex)).toHaveLength(count);
  fc.assert(
    fc.property(fc.array(fc.nat()), (cuts) => {
      expect(decode(id, ...resplit([...bytes(hex)], cuts))).toEqual(decode(id, hex));
    }),
  );
});

test('a frame with any one byte changed never becomes a reading, and the next frame is read', () => {
  const frame = [...bytes(MODEL_G)];
  for (const place of frame.keys()) {
    for (let change = 1; change < 256; change++) {
      const damaged = frame.map((byte, index) => (index === place ? byte ^ change : byte));
      if (accepted('vitalograph-4000', damaged, MODEL_F).join() !== 'fev1 3.63')
        expect.fail(`${place} ^ ${change}`);
    }
  }
});

test('a packet that is cut short gives no value', () => {
  for (const [id, hex] of PACKETS)
    for (let length = 0; length < hex.length; length += 2)
      expect(accepted(id, hex.slice(0, length))).toEqual([]);
});

test.each(drivers.map(({ id }) => id))('random bytes never crash %s', (id) =>
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 40, size: 'max' })), (packets) => {
      for (const { value } of replay(driver(id), packets)) expect(value).toBeGreaterThan(0);
    }),
    { numRuns: 500 },
  ),
);
