/**
 * Steroids with long-acting bronchodilators. All start as controllers: only a doctor's plan
 * makes one of those with formoterol a reliever too.
 */
import type { Family } from './family';

export const combinedInhalers: Family[] = [
  {
    substances: ['budesonide', 'formoterol'],
    role: 'controller',
    form: 'inhaler',
    products: [
      ['Symbicort Turbohaler', '80/4.5 µg', [60, 120]],
      ['Symbicort mite Turbohaler', '80/4.5 µg', [60, 120], 'AT1346918'],
      [
        'Symbicort Turbohaler',
        '160/4.5 µg',
        [60, 120],
        `DE00434081 DE00610922 DE01433310 DE02129198 DE02521743 DE03652312 DE03652625 DE03652878 DE03652890
         DE04968193 DE04968201 DE05374082 DE05481122 DE05548731 DE06195803 DE06195849 DE06468922 DE06587147
         DE06786912 DE07227327 DE07263458 DE07293347 DE07293353 DE07371515 DE07665984 DE07771120 DE07771137
         DE07771143 DE07771166 DE07799696 DE08844418 DE09012832 DE09303630 DE09304405 DE09651590 DE10957704
         DE14227167 DE14227173 DE15568396 DE16600162 DE16600179 DE16600185 DE16612745 DE16612811 DE16697931
         DE16860928 DE18047634 DE18208310 DE18208327 DE18826232 DE19173134 DE19263765 AT1346924 AT2474506
         AT4954133`,
      ],
      [
        'Symbicort Turbohaler',
        '320/9 µg',
        [60],
        `DE00017928 DE00017934 DE01827641 DE01828238 DE02521714 DE02848875 DE03109200 DE04968218 DE06628030
         DE06628076 DE07771195 DE07771203 DE07799650 DE07799667 DE08856924 DE09006398 DE09424233 DE10813796
         DE10813827 DE10964199 DE10964207 DE11101939 DE14227210 DE16002627 DE16610663 DE16610686 DE17185423
         DE18108778 DE18664769 DE19173140 DE19477650 DE19477667`,
      ],
      ['Symbicort forte Turbohaler', '320/9 µg', [60], 'AT2447188 AT4955167 AT4965674'],
      ['Symbicort Dosieraerosol', '160/4.5 µg', [120], 'AT4231386'],
      ['DuoResp Spiromax', '160/4.5 µg', [120], 'DE07767644 DE10311037 DE10311043 AT4205532'],
      ['DuoResp Spiromax', '320/9 µg', [60], 'DE10192897 DE10311072 DE10311089 AT4205555'],
      ['Bufori Easyhaler', '160/4.5 µg', [60, 120], 'DE12484167 DE12484173 DE12484196'],
      ['Bufori Easyhaler', '320/9 µg', [60], 'DE12484233 DE12484262 DE12484279'],
      ['Airbufo Forspiro', '160/4.5 µg', [60], 'DE13584675 DE13584681 DE13584698'],
      ['Airbufo Forspiro', '320/9 µg', [60], 'DE16756094 DE16756102'],
    ],
  },
  {
    substances: ['beclometasone', 'formoterol'],
    role: 'controller',
    form: 'inhaler',
    products: [
      [
        'Foster',
        '100/6 µg',
        [120],
        `DE00568172 DE04704614 DE04704620 DE04712654 DE06729452 DE09313462 DE09607761 DE09607778 DE10130933
         DE10130956 DE11606467 DE11666989 DE11685679 DE11685745 DE11731853 DE11849974 DE12535143 DE12893598
         DE12902311 DE12902328 DE18412890 DE18412909 DE18700927 DE18700933 DE19497658 DE19497664 DE19686678
         DE19686690 AT3510115`,
      ],
      [
        'Foster',
        '200/6 µg',
        [120, 180],
        `DE11305435 DE11305441 DE13351391 DE13351416 DE13358252 DE13358269 DE13425712 DE13425729 DE14409750
         DE14409767 DE15746797 DE15746805 DE16808129 DE16808135 DE17153392 DE17153400 DE18010192 DE18010200
         DE18290599 DE18290607 DE18760817 DE18981642 DE19553150 DE19553167 DE19686709 DE19686715 DE19711241
         DE19711258 AT4223636 AT4223642`,
      ],
      [
        'Foster NEXThaler',
        '100/6 µg',
        [120],
        `DE06139414 DE09469098 DE09469106 DE10918934 DE10921669 DE11003645 DE11034870 DE12372592 DE12587884
         DE15317777 DE17184607 DE17999605 DE17999611 DE18405476 DE18683181 DE18683198 DE19989309 AT3918224`,
      ],
      [
        'Foster NEXThaler',
        '200/6 µg',
        [120],
        `DE11305464 DE11305470 DE13351422 DE13351439 DE13358275 DE13358281 DE16808170 DE16808187 DE16841150
         DE16841167 DE17184599 DE17194215 DE17194221 DE17879195 DE18290524 DE18290553 DE18762035 DE18762041
         DE19553138 DE19553144 DE19711229 DE19711235 AT4223599`,
      ],
      [
        'Inuvair',
        '100/6 µg',
        [120],
        `DE01786391 DE01786416 DE02294572 DE06876147 DE06926827 DE06926833 DE10060836 DE10748490 DE10748521
         DE11368134 DE17185340 DE17185357 DE18063828 DE18063834`,
      ],
      [
        'Inuvair',
        '200/6 µg',
        [120],
        `DE11377297 DE11377305 DE14886390 DE14886415 DE16779528 DE16779534 DE17185506 DE17185512 DE17974723
         DE17974746`,
      ],
      ['Formodual', '100/6 µg', [120], 'DE10520686 DE10520692 AT3762087'],
      ['Formodual', '200/6 µg', [120], 'DE14145771 DE14145788'],
      ['Luforbec', '100/6 µg', [120], 'DE18391426 DE18391461'],
    ],
  },
  {
    substances: ['salmeterol', 'fluticasonePropionate'],
    role: 'controller',
    form: 'inhaler',
    products: [
      ['Viani mite Diskus', '50/100 µg', [60]],
      ['Viani Diskus', '50/250 µg', [60], 'DE00427833 DE03180793'],
      ['Viani forte Diskus', '50/500 µg', [60], 'DE00427862 DE03180818 DE16792049'],
      ['Viani mite Dosier-Aerosol', '25/50 µg', [120]],
      ['Viani Dosier-Aerosol', '25/125 µg', [120], 'DE01484000 DE16792026'],
      ['Viani forte Dosier-Aerosol', '25/250 µg', [120], 'DE01484017 DE16792032'],
      ['atmadisc Diskus', '50/250 µg', [60], 'DE01288434 DE03180824'],
      ['atmadisc forte Diskus', '50/500 µg', [60], 'DE01288457 DE03180830 DE16792003'],
      ['atmadisc Dosier-Aerosol', '25/125 µg', [120], 'DE01474237 DE16792055'],
      ['atmadisc forte Dosier-Aerosol', '25/250 µg', [120], 'DE01474243 DE16792061'],
      ['Seretide Diskus levis', '50/100 µg', [60], 'AT3758074'],
      ['Seretide Diskus standard', '50/250 µg', [60], 'DE06815849 DE06815884 DE06815921 AT1330509'],
      ['Seretide Diskus forte', '50/500 µg', [60], 'DE15655988 DE15655994 DE18450689 AT1330515'],
      ['Seretide levis Dosieraerosol', '25/50 µg', [120], 'AT3758080'],
      ['Seretide standard Dosieraerosol', '25/125 µg', [120], 'AT1351003'],
      ['Seretide forte Dosieraerosol', '25/250 µg', [120], 'DE11175518 DE18734889 DE18734895 AT1351026'],
      ['AirFluSal Forspiro', '50/250 µg', [60], 'AT4210898'],
      ['AirFluSal Forspiro', '50/500 µg', [60], 'DE14238774 DE16395302 DE16582062 AT4210906'],
      ['AirFluSal Dosieraerosol', '25/125 µg', [120], 'DE11889956 DE11889962'],
      ['AirFluSal Dosieraerosol', '25/250 µg', [120], 'DE11889979 DE11889985'],
      ['Serroflo', '25/125 µg', [120], 'DE10737960 DE10933833'],
      ['Serroflo', '25/250 µg', [120], 'DE10737977 DE10933885 DE17438611'],
      ['Flusarion Easyhaler', '50/250 µg', [60], 'DE14186238 DE14186244 DE14186250'],
      ['Flusarion Easyhaler', '50/500 µg', [60], 'DE14186267 DE14186296'],
    ],
  },
  {
    substances: ['fluticasonePropionate', 'formoterol'],
    role: 'controller',
    form: 'inhaler',
    products: [
      ['Flutiform', '50/5 µg', [120], 'AT3911624'],
      ['Flutiform', '125/5 µg', [120], 'DE09101470 AT3911630'],
      ['Flutiform', '250/10 µg', [120], 'DE09101493 AT3911647'],
    ],
  },
  {
    substances: ['fluticasoneFuroate', 'vilanterol'],
    role: 'controller',
    form: 'inhaler',
    products: [
      ['Relvar Ellipta', '92/22 µg', [30], `DE02359975 DE02359981 AT3928642`],
      [
        'Relvar Ellipta',
        '184/22 µg',
        [30],
        `DE02360725 DE02360754 DE17824509 DE18139023 DE18139046 DE18671479 DE18789241 DE18798412 AT3928636`,
      ],
      ['Revinty Ellipta', '184/22 µg', [30], 'DE16868781 DE16868798 DE17510857'],
    ],
  },
  {
    substances: ['indacaterol', 'mometasone'],
    role: 'controller',
    form: 'inhaler',
    products: [
      [
        'Atectura Breezhaler',
        '125/62.5 µg',
        [10, 30, 90],
        'DE16385019 DE16385025 DE17992201 AT4972881 AT4972941',
      ],
      [
        'Atectura Breezhaler',
        '125/127.5 µg',
        [10, 30, 90],
        'DE16384913 DE16384936 DE17562860 AT4972898 AT4972958',
      ],
      [
        'Atectura Breezhaler',
        '125/260 µg',
        [10, 30, 90],
        'DE16384971 DE16384988 DE17438806 AT4972906 AT4972964',
      ],
    ],
  },
  {
    substances: ['indacaterol', 'glycopyrronium', 'mometasone'],
    role: 'controller',
    form: 'inhaler',
    products: [['Enerzair Breezhaler', '114/46/136 µg', [10, 30, 90], 'AT4972800 AT4972852 AT4972875']],
  },
  {
    substances: ['beclometasone', 'formoterol', 'glycopyrronium'],
    role: 'controller',
    form: 'inhaler',
    products: [
      ['Trimbow', '87/5/9 µg', [120], 'AT4469308'],
      ['Trimbow', '172/5/9 µg', [120]],
    ],
  },
  {
    substances: ['fluticasoneFuroate', 'umeclidinium', 'vilanterol'],
    role: 'controller',
    form: 'inhaler',
    products: [['Trelegy Ellipta', '92/55/22 µg', [30], 'AT4475875']],
  },
];
