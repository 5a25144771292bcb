/** Inter, with Noto for emoji and Arabic. The two large ones are loaded only if the diary's text needs them. */
import { create, type Font } from 'fontkit';

export type FontName = 'regular' | 'bold' | 'emoji' | 'arabic';

/** Each platform finds the font files its own way. */
export type LoadFont = (name: FontName) => Promise<Uint8Array>;

/** Text that one font can print. */
export interface Run {
  font: FontName;
  text: string;
}

export interface Fonts {
  faces: Map<FontName, Font>;
  /** In the order in which they are drawn, from the left. */
  runsOf(text: string, font: 'regular' | 'bold'): Run[];
  /** Some character had no font, and is printed as a box. */
  incomplete: boolean;
}

const ARABIC = /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;
/** Joiners and variation selectors belong to the character before them. */
const JOINS = /\u200c|\u200d|\ufe0e|\ufe0f|\u20e3/;
/** Latin-1 and our own punctuation, which is nearly all text, and all in Inter. */
const PLAIN = /^[ -~\u00a0-\u00ff–’₂\u202f]*$/;

/** Inter would turn a typed "->" into an arrow. Kerning is slow, and shows only in the bold headings. */
function plainlyShaped(face: Font, kern: boolean): Font {
  const layout = face.layout.bind(face);
  return Object.assign(face, {
    layout: (text: string) => layout(text, { calt: false, kern, ccmp: !PLAIN.test(text) }),
  });
}

export async function loadFonts(load: LoadFont, usersText: string): Promise<Fonts> {
  const faces = new Map<FontName, Font>();
  const has = (name: FontName, character: string) =>
    faces.get(name)?.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  async function add(name: FontName) {
    const face = create(await load(name)) as Font;
    faces.set(name, name === 'regular' || name === 'bold' ? plainlyShaped(face, name === 'bold') : face);
  }

  await add('regular');
  await add('bold');
  const foreign = [...new Set(usersText)].filter(
    (character) => character > '~' && !JOINS.test(character) && !has('regular', character),
  );
  if (foreign.some((character) => ARABIC.test(character))) await add('arabic');
  if (foreign.some((character) => !ARABIC.test(character))) await add('emoji');

  function runsOf(text: string, base: FontName): Run[] {
    if (PLAIN.test(text)) return [{ font: base, text }];
    const runs: Run[] = [];
    const characters = [...text];
    for (const [index, character] of characters.entries()) {
      const last = runs.at(-1);
      if (JOINS.test(character)) {
        if (last && last.font !== base) last.text += character;
        continue;
      }
      const betweenArabicWords =
        character === ' ' && last?.font === 'arabic' && ARABIC.test(characters[index + 1] ?? '');
      const font = betweenArabicWords
        ? 'arabic'
        : ([base, 'arabic', 'emoji'] as const).find((name) => has(name, character));
      const run = font ? { font, text: character } : { font: base, text: '□' };
      if (last?.font === run.font) last.text += run.text;
      else runs.push(run);
    }
    // The font engine turns each Arabic run round; a line that begins with one also runs from the right.
    return runs[0]?.font === 'arabic' ? runs.reverse() : runs;
  }

  return {
    faces,
    runsOf,
    incomplete: foreign.some((character) => !has('arabic', character) && !has('emoji', character)),
  };
}
