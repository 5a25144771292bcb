/** Taken as short courses, so neither controller nor reliever. */
import type { Family } from './family';

export const steroidTablets: Family[] = [
  {
    substances: ['prednisolone'],
    role: 'other',
    form: 'tablet',
    products: [
      ['Decortin H', '5 mg', [20, 50, 100]],
      ['Decortin H', '20 mg', [10, 50, 100]],
      ['Decortin H', '50 mg', [10, 50]],
      ['Prednisolon acis', '5 mg', [20, 50, 100], 'DE01300402 DE01300419 DE01300425'],
      ['Prednisolon acis', '20 mg', [20, 50, 100], 'DE00985148 DE00985154 DE00985160'],
      ['Prednisolon acis', '50 mg', [10, 50], 'DE00985177 DE00985183'],
      ['Aprednislon', '5 mg', [10, 40, 100], 'AT0003582 AT0458578 AT0458584'],
      ['Aprednislon', '25 mg', [10, 40], 'AT0003599 AT0658509'],
      ['Prednisolon Nycomed', '5 mg', [10, 40, 100], 'AT0045385 AT0045416 AT0461310'],
      ['Prednisolon Nycomed', '25 mg', [10, 40, 100], 'AT0633202 AT0633219 AT0633225'],
    ],
  },
  {
    substances: ['methylprednisolone'],
    role: 'other',
    form: 'tablet',
    products: [
      ['Urbason', '4 mg', [20, 50, 100], 'DE01064663 DE01064686 DE03416735 AT0060114 AT0060120'],
      ['Urbason', '40 mg', [10, 20, 50], 'DE01064723 DE01064746 DE03513214 AT0069919 AT0147513'],
    ],
  },
];
