import { createWording } from '@asthma-diary/core/wording/wording';
import { expect, test, vi } from 'vitest';
import { openTestStore } from '../testing/sqlite';
import { lookUpPack, rememberCode } from './lookUpPack';

const wording = createWording({ language: 'en', locale: 'en-GB', weightUnit: 'kg' });
const symbicort = { country: 'DE', code: '09303630' } as const;
const offline = () => Promise.reject(new Error('offline'));

async function setUp() {
  const store = await openTestStore();
  const [personId, sibling] = [store.newId(), store.newId()];
  async function add(fields, owner = personId) {
    const id = store.newId();
    await store.save([{ kind: 'medicine', id, personId: owner, form: 'inhaler', ...fields }]);
    return id;
  }
  return {
    store,
    sibling,
    add,
    look: (code, request = offline) => lookUpPack({ store, personId }, code, request, wording),
  };
}

test('a bundled code is known offline, and finds its medicine in the list by name and strength', async () => {
  const { look, add } = await setUp();
  const { product } = await look(symbicort);
  expect(product).toMatchObject({ name: expect.stringContaining('Symbicort'), code: symbicort });
  await add({ name: product.name, strength: '80 µg' });
  expect(await look(symbicort)).toEqual({ product });
  const id = await add({ name: product.name.toUpperCase(), strength: product.strength });
  expect((await look(symbicort)).listed.id).toBe(id);
});

test('the official lists give a name but no strength', async () => {
  const { look } = await setUp();
  const request = vi.fn(async () => ({ products: [{ name: 'Listed', strength: '41.65 mg' }] }));
  expect((await look({ country: 'AT', code: '2444238' }, request)).product).toMatchObject({
    name: 'Listed',
    strength: '',
  });
});

test('an unknown code is remembered, and a sibling’s medicine only fills in the form', async () => {
  const { store, look, add, sibling } = await setUp();
  const code = { gtin: '04006381333931' };
  expect((await look(code)).product).toMatchObject({ name: '', code });
  await add({ name: 'Spray', codes: [code] }, sibling);
  expect((await look(code)).product).toMatchObject({ name: 'Spray', code });
  const id = await add({ name: 'My spray' });
  await rememberCode(store, id, code);
  expect((await look(code)).listed.id).toBe(id);
});
