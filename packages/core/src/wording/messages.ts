/** All text that users read, one file a subject. Each file holds both languages, with the same keys. */

import * as account from './messages/account';
import * as attacks from './messages/attacks';
import * as catalog from './messages/catalog';
import * as common from './messages/common';
import * as devices from './messages/devices';
import * as diary from './messages/diary';
import * as documents from './messages/documents';
import * as emergency from './messages/emergency';
import * as exchange from './messages/exchange';
import * as family from './messages/family';
import * as files from './messages/files';
import * as medicines from './messages/medicines';
import * as notice from './messages/notice';
import * as packs from './messages/packs';
import * as plan from './messages/plan';
import * as pollen from './messages/pollen';
import * as premium from './messages/premium';
import * as readings from './messages/readings';
import * as reminders from './messages/reminders';
import * as report from './messages/report';
import * as settings from './messages/settings';
import * as stock from './messages/stock';
import * as symptoms from './messages/symptoms';
import * as trends from './messages/trends';
import * as welcome from './messages/welcome';

const subjects = {
  account,
  attacks,
  catalog,
  common,
  devices,
  diary,
  documents,
  emergency,
  exchange,
  family,
  files,
  medicines,
  notice,
  packs,
  plan,
  pollen,
  premium,
  readings,
  reminders,
  report,
  settings,
  stock,
  symptoms,
  trends,
  welcome,
};

export const languages = ['en', 'de'] as const;
export type Language = (typeof languages)[number];

export type Messages = { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]['en'] };

export const messagesIn = (language: Language): Messages =>
  Object.fromEntries(Object.entries(subjects).map(([name, texts]) => [name, texts[language]])) as Messages;
