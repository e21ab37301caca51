import { decode } from 'html-entities';
import { Parser } from 'saxen';

import { ImportError, MAX_NESTING_DEPTH } from './importError';
import type { SlicedTask } from './runTask';

const CHUNK_LENGTH = 32_768;

export type GetAttributes = () => Partial<Record<string, string>>;

/** Element names are in lower case and have no namespace prefix. */
export type XmlHandler = {
  openElement: (name: string, parentName: string, getAttributes: GetAttributes) => void;
  /** `text` is the trimmed content of an element that has no children. */
  closeElement: (name: string, parentName: string, text: string) => void;
};

export function decodeEntities(text: string): string {
  return text.includes('&') ? decode(text, { scope: 'strict' }) : text;
}

function createParser(createHandler: (rootName: string) => XmlHandler, onContent: () => void): Parser {
  const openNames = [''];
  let handler: XmlHandler;
  let content = '';

  return new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      if (openNames.length > MAX_NESTING_DEPTH) throw new ImportError('nestingTooDeep');
      const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
      handler ??= createHandler(name);
      handler.openElement(name, openNames[openNames.length - 1], getAttributes);
      openNames.push(name);
      content = '';
    })
    .on('text', (text) => {
      content += decodeEntities(text);
    })
    .on('cdata', (text) => {
      content += text;
    })
    .on('closeTag', () => {
      const name = openNames.pop() ?? '';
      handler.closeElement(name, openNames[openNames.length - 1], content.trim());
      content = '';
      onContent();
    })
    .on('attention', (declaration) => {
      if (declaration.includes('<!ENTITY')) throw new ImportError('entityDeclaration');
    })
    .on('error', () => {
      throw new ImportError('malformedXml');
    });
}

/** Streams `xml` through the handler that `createHandler` returns for the root element. */
export function* readXml(
  xml: string,
  createHandler: (rootName: string) => XmlHandler,
  onProgress: (fraction: number) => void,
): SlicedTask<void> {
  let chunkLength = CHUNK_LENGTH;
  const parser = createParser(createHandler, () => (chunkLength = CHUNK_LENGTH));

  for (let start = 0; start < xml.length;) {
    const nextTagIndex = xml.indexOf('<', start + chunkLength);
    const end = nextTagIndex === -1 ? xml.length : nextTagIndex;
    // The parser rescans an unfinished comment or CDATA section at each write. Doubling keeps the total time linear.
    chunkLength *= 2;
    // XML 1.0, section 2.11: every line ending is read as a line feed.
    parser.write(xml.slice(start, end).replace(/\r\n?/g, '\n'));
    start = end;
    onProgress(end / xml.length);
    yield;
  }
  parser.end();
}
