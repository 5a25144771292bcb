import { z } from 'zod';
import { catalogProductSchema } from '../catalog/product';
import { productCodeSchema } from '../catalog/productCode';
import type { Endpoint } from './endpoint';

export const CATALOG_QUERY_LENGTH = { min: 2, max: 80 };

const products = z.object({ products: z.array(catalogProductSchema) });

/** POST, because what someone looks for says what they take, and must stay out of URLs. */
export const catalogApi = {
  search: {
    method: 'POST',
    path: '/api/catalog/search',
    summary: 'Find medicines in the official lists by the beginning of a name or substance',
    signedIn: false,
    body: z.object({ query: z.string().min(CATALOG_QUERY_LENGTH.min).max(CATALOG_QUERY_LENGTH.max) }),
    reply: products,
  },
  byCode: {
    method: 'POST',
    path: '/api/catalog/code',
    summary: 'Find a pack by its country and PZN',
    signedIn: false,
    body: productCodeSchema,
    reply: products,
  },
} as const satisfies Record<string, Endpoint>;
