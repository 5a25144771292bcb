/// <reference path="./saxen.d.ts" />
import { decode, Parser } from 'saxen';

export type Attributes = Record<string, string | undefined>;

export interface XmlHandlers {
  /** Attributes are parsed only when asked for, and keep their entities. */
  open(name: string, attributes: () => Attributes): void;
  close?(name: string): void;
  text?(text: string): void;
}

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

/** saxen cuts a character reference to 16 bits, which breaks emoji. */
export const decodeXml = (text: string): string =>
  decode(
    text.replace(/&#(x1[\da-f]{4}|1\d{5});/gi, (_, code: string) => String.fromCodePoint(Number(`0${code}`))),
  );

/** False if the text is not well-formed. The handlers have then seen what came before the fault. */
export function readXml(xml: string, { open, close, text }: XmlHandlers): boolean {
  const parser = new Parser().on('error', () => {});
  parser.on('openTag', (name, attributes) => open(withoutPrefix(name), attributes));
  if (close) parser.on('closeTag', (name) => close(withoutPrefix(name)));
  if (text) parser.on('text', (raw) => text(decodeXml(raw)));
  return !parser.parse(xml);
}
