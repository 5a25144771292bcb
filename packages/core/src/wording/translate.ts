import { createInstance } from 'i18next';
import { type Language, type Messages, messagesIn } from './messages';
import { once } from './once';

type WithoutPluralSuffix<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

type Paths<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string
    ? WithoutPluralSuffix<`${Key}`>
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type MessageKey = Paths<Messages>;

/** `count` chooses between a key's `_one` and `_other` forms. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

export function createTranslate(language: Language): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: messagesIn(language) } },
    initAsync: false,
    // Messages end up in React text and in the PDF, never in HTML.
    interpolation: { escapeValue: false },
  });
  // `replace` keeps a value's name from being read as one of i18next's options.
  const translate: Translate = (key, values) =>
    i18n.t(key, { count: values?.count as number | undefined, replace: values });
  // A long list or a PDF asks for the same few messages thousands of times.
  const plain = once(translate);
  return (key, values) => (values ? translate(key, values) : plain(key));
}
