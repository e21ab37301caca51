declare module 'saxen' {
  export class Parser {
    on(event: 'openTag', listener: (name: string, getAttributes: () => Record<string, string>) => void): this;
    on(event: 'closeTag' | 'error', listener: () => void): this;
    on(event: 'text' | 'cdata' | 'attention', listener: (text: string) => void): this;
    write(xml: string): this;
    end(): void;
  }
}
