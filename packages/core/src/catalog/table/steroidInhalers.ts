/** Inhaled steroids. Strengths are per puff or vial, as on the box. */
import type { Family } from './family';

export const steroidInhalers: Family[] = [
  {
    substances: ['budesonide'],
    role: 'controller',
    form: 'inhaler',
    products: [
      ['Pulmicort Turbohaler', '100 µg', [200], 'AT1290046'],
      ['Pulmicort Turbohaler', '200 µg', [100, 200], 'DE00278480 DE04814998 AT1258999'],
      ['Pulmicort Turbohaler', '400 µg', [50, 100, 200], 'DE07727484 AT1257149'],
      ['Budesonid Easyhaler', '100 µg', [200], 'DE06101848 DE06101854 DE09235035'],
      ['Budesonid Easyhaler', '200 µg', [120, 200], 'DE06101860 DE06101877 DE06101908'],
      ['Budesonid Easyhaler', '400 µg', [100], 'DE06101937 DE06101966 DE09235064'],
      ['Giona Easyhaler', '200 µg', [200], 'AT2458737'],
      ['Giona Easyhaler', '400 µg', [100], 'AT2458743'],
      ['Novopulmon Novolizer', '200 µg', [200], 'DE01424564 DE01424593 DE01424601'],
      ['Novopulmon Novolizer', '400 µg', [100], 'DE00428519 DE00771884 DE00771909'],
      ['Novolizer Budesonid', '200 µg', [200], 'AT2463649 AT2463655 AT5503912'],
      ['Novolizer Budesonid', '400 µg', [100], 'AT2476103 AT2476126'],
      ['Budiair', '200 µg', [200], 'DE06707657 DE06707663 DE06717816 AT2461828'],
      ['Budes N', '200 µg', [200], 'DE00713881 DE00713898 DE00713964'],
      ['Miflonide Breezhaler', '200 µg', [60, 120], 'DE14372343 AT1334128 AT4464765'],
      ['Miflonide Breezhaler', '400 µg', [60], 'AT1334134 AT4451975'],
    ],
  },
  {
    substances: ['budesonide'],
    role: 'controller',
    form: 'nebuliser',
    products: [
      ['Pulmicort Suspension', '0.5 mg', [20], 'AT1250532 AT4976100 AT5513017'],
      ['Pulmicort Suspension', '1 mg', [20], 'AT1250555 AT4976117 AT4985613'],
    ],
  },
  {
    substances: ['beclometasone'],
    role: 'controller',
    form: 'inhaler',
    products: [
      ['Ventolair mite', '50 µg', [200], 'DE00239238 DE00239244'],
      ['Ventolair', '100 µg', [100, 200], 'DE00175231 DE00175248 DE00175403'],
      ['Junik', '100 µg', [100, 200], 'DE00323720 DE00323743 DE00323766'],
      ['Beclometason-ratiopharm', '50 µg', [200], 'DE01660218 DE01660224'],
      ['Beclometason-ratiopharm', '100 µg', [200], 'DE01660230 DE01660247'],
      ['Beclometason-ratiopharm', '200 µg', [200], 'DE01660253 DE01660299'],
      ['Beclometason-ratiopharm', '250 µg', [200], 'DE01660307 DE01660313'],
      ['Beclomet Easyhaler', '100 µg', [200], 'DE09923367 DE09923373'],
      ['Beclomet Easyhaler', '200 µg', [200], 'DE09923404 AT1332508'],
      ['Beclomet Easyhaler', '400 µg', [100], 'DE09923427 DE09923551 AT2424023'],
    ],
  },
  {
    substances: ['fluticasonePropionate'],
    role: 'controller',
    form: 'inhaler',
    products: [
      ['Flutide mite Dosier-Aerosol', '50 µg', [120]],
      ['Flutide Dosier-Aerosol', '125 µg', [120]],
      ['Flutide forte Dosier-Aerosol', '250 µg', [120]],
      ['Flutide mite Diskus', '100 µg', [60]],
      ['Flutide Diskus', '250 µg', [60], 'DE07124225 DE08652529'],
      ['Flutide forte Diskus', '500 µg', [60], 'DE00240402 DE07124248'],
      ['Flixotide junior Dosieraerosol', '50 µg', [120], 'AT1284399 AT5518954'],
      ['Flixotide standard Dosieraerosol', '125 µg', [120], 'AT1284407 AT5527485'],
      ['Flixotide forte Dosieraerosol', '250 µg', [60, 120], 'AT1284413'],
      ['Flixotide Diskus junior', '100 µg', [60], 'AT1291531'],
      ['Flixotide Diskus standard', '250 µg', [60], 'AT1291548 AT5513046'],
      ['Flixotide Diskus forte', '500 µg', [60], 'AT1291554'],
      ['FlutiHEXAL', '125 µg', [120], 'DE10098974 DE10098997'],
      ['FlutiHEXAL', '250 µg', [120], 'DE10099005 DE10099011'],
    ],
  },
  {
    substances: ['ciclesonide'],
    role: 'controller',
    form: 'inhaler',
    products: [
      [
        'Alvesco',
        '80 µg',
        [60, 120],
        `DE03418935 DE06103882 DE06562101 DE06573837 DE06934790 DE16060145 DE17835571 DE18804549 DE19659977
         DE20113338 AT3521774`,
      ],
      [
        'Alvesco',
        '160 µg',
        [60, 120],
        `DE02484858 DE02787033 DE02787091 DE02787116 DE03418958 DE03736894 DE05909330 DE06103936 DE06103942
         DE06934620 DE07717592 DE07717600 DE07753151 DE08839587 DE09156264 DE09176019 DE09202308 DE10073193
         DE10298845 DE10301292 DE10525956 DE11647029 DE12567976 DE16702862 DE16702879 DE16783062 DE16792894
         DE16812042 DE16923445 DE18243720 DE18243737 DE19506742 DE20131879 AT3521780`,
      ],
    ],
  },
  {
    substances: ['mometasone'],
    role: 'controller',
    form: 'inhaler',
    products: [
      ['Asmanex Twisthaler', '200 µg', [60], 'DE02735450 AT2436919'],
      ['Asmanex Twisthaler', '400 µg', [30, 60], 'DE02735510 AT2436931'],
    ],
  },
];
