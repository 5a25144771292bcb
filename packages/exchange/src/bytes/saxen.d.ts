// saxen ships no types.
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      handle: (name: string, attributes: () => Record<string, string | undefined>) => void,
    ): this;
    on(event: 'closeTag' | 'text', handle: (nameOrText: string) => void): this;
    on(event: 'error', handle: (error: Error) => void): this;
    parse(xml: string): Error | null;
    write(xml: string): this;
    end(): Error | null;
  }
  export function decode(text: string): string;
}
