import { decode } from 'html-entities';
import { Parser } from 'saxen';

import { ImportError, MAX_NESTING_DEPTH } from './importError';
import type { SlicedTask } from './runTask';

const CHUNK_LENGTH = 32_768;
/** A CDATA section, or a tag that saxen cannot read: one with spaces around "=" or a character that is not ASCII. */
const CDATA_OR_UNSUPPORTED_TAG = /<!\[CDATA\[[^]*?(?:\]\]>|$)|<(?=[^<>]*(?:\s=|=\s|[\u0080-\uffff]))[^<>]*>/g;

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

/** The names and attributes that Romer reads are all ASCII. */
function normalizeTag(tag: string): string {
  const parts = tag.replace(/[\u0080-\uffff]/g, '_').split('=');
  return parts.map((part) => part.trim()).join('=');
}

function normalizeTags(xml: string): string {
  return xml.replace(CDATA_OR_UNSUPPORTED_TAG, (match) =>
    match.startsWith('<![CDATA[') ? match : normalizeTag(match),
  );
}

/** The index of the first tag after `start + minLength` that is outside a CDATA section. */
function findChunkEnd(xml: string, start: number, minLength: number): number {
  function findIndex(text: string, fromIndex: number): number {
    const index = xml.indexOf(text, fromIndex);
    return index === -1 ? xml.length : index;
  }
  const end = findIndex('<', start + minLength);
  const cdataIndex = xml.slice(start, end).lastIndexOf('<![CDATA[');
  return cdataIndex === -1 ? end : findIndex('<', Math.max(end, findIndex(']]>', start + cdataIndex)));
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
    const end = findChunkEnd(xml, start, chunkLength);
    // The parser rescans an unfinished comment at each write. Doubling keeps the total time linear.
    chunkLength *= 2;
    parser.write(normalizeTags(xml.slice(start, end)));
    start = end;
    onProgress(end / xml.length);
    yield;
  }
  parser.end();
}
