/** Antihistamines, nasal sprays, immunotherapy and adrenaline pens. None is an asthma reliever. */
import type { Family } from './family';

export const allergy: Family[] = [
  {
    substances: ['cetirizine'],
    role: 'other',
    form: 'tablet',
    products: [
      ['Zyrtec', '10 mg', [10, 20, 30, 50, 100], 'DE01433215 DE01433221 DE01433238 AT1253677 AT1253683'],
      ['Cetirizin-ratiopharm', '10 mg', [7, 20, 50, 100], 'DE02158136 DE02158142 DE02158159'],
      ['Cetirizin HEXAL', '10 mg', [7, 20, 50, 100], 'DE01830146 DE01830152 DE01830169'],
    ],
  },
  {
    substances: ['levocetirizine'],
    role: 'other',
    form: 'tablet',
    products: [
      ['Xusal', '5 mg', [20, 50, 100]],
      ['Xyzall', '5 mg', [7, 28], 'AT2429569 AT2429575'],
    ],
  },
  {
    substances: ['loratadine'],
    role: 'other',
    form: 'tablet',
    products: [
      ['Lorano akut', '10 mg', [7, 20, 50, 100], 'DE01797130 DE07222502 DE07222904'],
      ['Clarityn', '10 mg', [10, 30], 'AT1253878 AT1253884'],
    ],
  },
  {
    substances: ['desloratadine'],
    role: 'other',
    form: 'tablet',
    products: [
      [
        'Aerius',
        '5 mg',
        [10, 20, 30, 50, 100],
        'DE01540164 DE01540187 DE03379017 AT1348484 AT1348490 AT4217452',
      ],
    ],
  },
  {
    substances: ['fexofenadine'],
    role: 'other',
    form: 'tablet',
    products: [
      ['Telfast', '120 mg', [20, 50, 100], 'DE01229638 DE01229644 DE01229650'],
      ['Telfast', '180 mg', [20, 50, 100], 'DE01239648 DE01239654 DE01239660'],
      ['Allegra', '120 mg', [10, 30], 'AT4200032 AT4200049 AT5515973'],
    ],
  },
  {
    substances: ['ebastine'],
    role: 'other',
    form: 'tablet',
    products: [
      ['Ebastel', '10 mg', [20, 50, 100], 'DE00027140 DE00027157 DE02249620'],
      ['Ebastel', '20 mg', [20, 50, 100], 'DE02748955 DE02748961 DE04445940'],
    ],
  },
  {
    substances: ['bilastine'],
    role: 'other',
    form: 'tablet',
    products: [['Allegra Allergietabletten', '20 mg', [20, 50]]],
  },
  {
    substances: ['rupatadine'],
    role: 'other',
    form: 'tablet',
    products: [['Urtimed', '10 mg', [20, 50, 100], 'DE06470793 DE06470801 DE06470818']],
  },
  {
    substances: ['mometasone'],
    role: 'other',
    form: 'nasalSpray',
    products: [
      ['Nasonex', '50 µg', [60, 140], 'DE00055509 DE02193150 DE05049548 AT1340956'],
      ['MometaHEXAL', '50 µg', [60, 140], 'DE05024809 DE05024815'],
    ],
  },
  {
    substances: ['fluticasoneFuroate'],
    role: 'other',
    form: 'nasalSpray',
    products: [['Avamys', '27.5 µg', [60, 120], 'DE01329937 DE02425979 AT3520875 AT4212868 AT4984476']],
  },
  {
    substances: ['azelastine', 'fluticasonePropionate'],
    role: 'other',
    form: 'nasalSpray',
    products: [['Dymista', '137/50 µg', [120], 'AT3924762 AT5516895']],
  },
  {
    substances: ['grassPollenExtract'],
    role: 'other',
    form: 'tablet',
    products: [
      ['Grazax', '75000 SQ-T', [30, 90, 100], 'AT3508325 AT3769043'],
      ['Oralair', '300 IR', [30, 90], 'AT3761774 AT3761780'],
    ],
  },
  {
    substances: ['dustMiteExtract'],
    role: 'other',
    form: 'tablet',
    products: [['Acarizax', '12 SQ-HDM', [30, 90], 'AT4228579 AT4228585']],
  },
  {
    substances: ['birchPollenExtract'],
    role: 'other',
    form: 'tablet',
    products: [['Itulazax', '12 SQ-Bet', [30, 90], 'AT4966685 AT4972993 AT5522134']],
  },
  {
    substances: ['adrenaline'],
    role: 'other',
    form: 'injection',
    products: [
      ['EpiPen', '300 µg', [1], 'AT1300299'],
      ['EpiPen Junior', '150 µg', [1], 'AT1300307'],
      ['Fastjekt', '300 µg', [1, 2]],
      ['Fastjekt Junior', '150 µg', [1, 2]],
      ['Jext', '150 µg', [1, 2], 'AT3770661'],
      ['Jext', '300 µg', [1, 2], 'AT3770678'],
    ],
  },
];
