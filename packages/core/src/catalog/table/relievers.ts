/** Short-acting bronchodilators. Strengths are per puff or vial, as on the box. */
import type { Family } from './family';

export const relievers: Family[] = [
  {
    substances: ['salbutamol'],
    role: 'reliever',
    form: 'inhaler',
    products: [
      ['Sultanol Dosier-Aerosol', '100 µg', [200], 'AT1315208'],
      ['Sultanol Diskus', '200 µg', [60], 'AT1314798'],
      ['SalbuHEXAL N', '100 µg', [200], 'DE01417699 DE01417707 DE04471009'],
      ['Salbutamol-ratiopharm N', '100 µg', [200]],
      ['Salbutamol 1 A Pharma', '100 µg', [200], 'DE05391873 DE05391896 DE05391904'],
      ['Apsomol N', '100 µg', [200]],
      ['Bronchospray Autohaler', '100 µg', [200], 'DE07820775 DE07820781'],
      ['Salbulair N Easi-Breathe', '100 µg', [200], 'DE00366221'],
      ['Salbu Easyhaler', '100 µg', [200]],
      ['Ventilastin Novolizer', '100 µg', [200], 'DE01890728 DE01890740 DE03088194'],
      ['Novolizer Salbutamol', '100 µg', [200], 'AT2473949 AT2473955'],
    ],
  },
  {
    substances: ['salbutamol'],
    role: 'reliever',
    form: 'nebuliser',
    products: [
      ['Salbutamol-ratiopharm Fertiginhalat', '1.25 mg', [50], 'DE08527126'],
      ['Salbutamol AL Fertiginhalat', '1.25 mg', [50], 'DE02682937'],
    ],
  },
  {
    substances: ['terbutaline'],
    role: 'reliever',
    form: 'inhaler',
    products: [
      ['Aerodur Turbohaler', '500 µg', [120], 'DE13592290'],
      ['Bricanyl Turbohaler', '500 µg', [120, 200], 'AT1250466 AT4471498'],
    ],
  },
  {
    substances: ['fenoterol'],
    role: 'reliever',
    form: 'inhaler',
    products: [
      ['Berotec N', '100 µg', [200], 'DE00495906 DE00495912'],
      ['Berotec Dosieraerosol', '100 µg', [200], 'AT1268302'],
    ],
  },
  {
    substances: ['ipratropium', 'fenoterol'],
    role: 'reliever',
    form: 'inhaler',
    products: [
      ['Berodual N', '20/50 µg', [200]],
      ['Berodual Dosieraerosol', '20/50 µg', [200], 'AT1350357'],
      ['Berodual Respimat', '20/50 µg', [120]],
    ],
  },
  {
    substances: ['ipratropium'],
    role: 'reliever',
    form: 'inhaler',
    products: [['Atrovent Dosieraerosol', '20 µg', [200], 'AT0073973']],
  },
  {
    substances: ['ipratropium', 'salbutamol'],
    role: 'reliever',
    form: 'nebuliser',
    products: [['Combivent', '0.5/2.5 mg', [10, 60], 'AT1304481 AT1312374']],
  },
  {
    substances: ['cromoglicate', 'reproterol'],
    role: 'reliever',
    form: 'inhaler',
    products: [['Allergospasmin N', '1/0.5 mg', [200], 'DE00585012 DE00585029 DE00585035']],
  },
];
