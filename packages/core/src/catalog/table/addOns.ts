/** Long-acting bronchodilators, tablets and biologics that are taken on top of an inhaled steroid. */
import type { Family } from './family';

export const addOns: Family[] = [
  {
    substances: ['formoterol'],
    role: 'controller',
    form: 'inhaler',
    products: [
      ['Oxis Turbohaler', '6 µg', [60], 'DE08510249 DE08859041 DE10828131 AT1310783'],
      ['Oxis Turbohaler', '12 µg', [60], 'DE02147003 DE02159710 DE08510261 AT1310808'],
      ['Foradil Kapseln', '12 µg', [60, 180], 'DE02396692 DE02582822 DE02813888 AT1300483'],
      ['Forair', '12 µg', [100, 120], 'DE06437152 DE10068045 DE10124967 AT2468173'],
      ['Formatris Novolizer', '6 µg', [60, 100], 'DE03840232 DE05115274 DE05115392'],
      ['Formatris Novolizer', '12 µg', [60, 100], 'DE03840522 DE05116049 DE05116233'],
      ['Formoterol Easyhaler', '12 µg', [120], 'DE13914664 DE13914670 DE15202235'],
    ],
  },
  {
    substances: ['salmeterol'],
    role: 'controller',
    form: 'inhaler',
    products: [
      ['Serevent Diskus', '50 µg', [60], 'DE00013468 DE00013474 DE04650769 AT1291519'],
      ['Serevent Dosier-Aerosol', '25 µg', [120], 'DE00148903 DE00148926 DE06118702 AT3505798'],
    ],
  },
  {
    substances: ['tiotropium'],
    role: 'controller',
    form: 'inhaler',
    products: [['Spiriva Respimat', '2.5 µg', [60], 'AT3518312 AT4478603']],
  },
  {
    substances: ['montelukast'],
    role: 'controller',
    form: 'tablet',
    products: [
      [
        'Singulair',
        '10 mg',
        [20, 28, 50, 100],
        'DE00364392 DE01017540 DE01017557 AT1329446 AT4978576 AT5503496',
      ],
      ['Singulair junior', '5 mg', [20, 28, 50, 100], 'DE01017534 DE03963213 DE04073881 AT1329423'],
      ['Singulair mini', '4 mg', [20, 28, 50, 100], 'AT2423130'],
      ['Montelukast-ratiopharm', '10 mg', [20, 50, 100], 'DE09326298 DE09326306 DE09326312'],
      ['Montelukast-ratiopharm junior', '5 mg', [20, 50, 100], 'DE09326246 DE09326252 DE09326269'],
    ],
  },
  {
    substances: ['theophylline'],
    role: 'controller',
    form: 'tablet',
    products: [
      ['Unifyl retard', '200 mg', [20, 50], 'AT0967570 AT0967587'],
      ['Unifyl retard', '400 mg', [20, 50], 'AT0792828 AT0792834'],
    ],
  },
  {
    substances: ['omalizumab'],
    role: 'controller',
    form: 'injection',
    products: [
      ['Xolair', '75 mg', [1], 'AT3538823 AT4992062'],
      ['Xolair', '150 mg', [1, 4, 6], 'AT3538846 AT4214063 AT4468237'],
      ['Xolair', '300 mg', [1, 3]],
    ],
  },
  {
    substances: ['mepolizumab'],
    role: 'controller',
    form: 'injection',
    products: [
      ['Nucala', '40 mg', [1, 3], 'AT5510786'],
      ['Nucala', '100 mg', [1, 3], 'AT4965993 AT4966001'],
    ],
  },
  {
    substances: ['benralizumab'],
    role: 'controller',
    form: 'injection',
    products: [['Fasenra', '30 mg', [1], 'AT4477555 AT4961825 AT4966449']],
  },
  {
    substances: ['dupilumab'],
    role: 'controller',
    form: 'injection',
    products: [
      ['Dupixent', '200 mg', [2, 6], 'AT4963563 AT4963586 AT5522252'],
      ['Dupixent', '300 mg', [2, 6], 'AT4473959 AT4473965 AT4961819'],
    ],
  },
  {
    substances: ['tezepelumab'],
    role: 'controller',
    form: 'injection',
    products: [['Tezspire', '210 mg', [1, 3], 'AT5512348 AT5512354']],
  },
];
