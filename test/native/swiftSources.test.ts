import type { Node } from 'web-tree-sitter';

import { createSampleSnapshots } from '../../dev/widgets/sampleSnapshots';
import nativeStrings from '../../plugins/glance/nativeStrings.json';
import { AGE_PLACEHOLDER, SNAPSHOT_VERSION } from '../../src/lib/glance/snapshot';
import {
  MARK_VERSION,
  type MarkAcknowledgement,
  MESSAGE_KEYS,
  watchMarkSchema,
} from '../../src/lib/glance/watchMessages';
import { GLANCE_FILE_NAME } from '../../src/platform/widgets/glanceFile';
import { PALETTES } from '../../src/theme/palettes';
import { createSwiftParser, readSwift, readSwiftFields, SWIFT_PATHS } from '../support/swiftSources';

const SNAPSHOT_PATH = 'shared/GlanceSnapshot.swift';
const MESSAGES_PATH = 'watch/WatchMessages.swift';
const JSON_TYPES: Record<string, string> = { String: 'string', Double: 'number', Int: 'number', Bool: 'boolean' };

/** Checks that `value` has exactly the fields of the Swift type, and that JSONDecoder would accept each. */
function expectSwiftType(value: unknown, type: string, relativePath: string): void {
  if (type.endsWith('?')) {
    if (value !== null) expectSwiftType(value, type.slice(0, -1), relativePath);
  } else if (type.startsWith('[')) {
    for (const item of value as unknown[]) expectSwiftType(item, type.slice(1, -1), relativePath);
  } else if (type in JSON_TYPES) {
    expect(typeof value).toBe(JSON_TYPES[type]);
  } else {
    const fields = readSwiftFields(relativePath, type);
    expect(Object.keys(value as object).sort()).toEqual(Object.keys(fields).sort());
    for (const [name, field] of Object.entries(value as object)) expectSwiftType(field, fields[name], relativePath);
  }
}

describe('Swift syntax', () => {
  let parseSwift: (source: string) => Node;
  beforeAll(async () => {
    parseSwift = await createSwiftParser();
  });

  it('reports an error in invalid source', () => {
    expect(parseSwift('struct Mark { let id: = }').hasError).toBe(true);
  });

  it.each(SWIFT_PATHS)('parses %s', (relativePath) => {
    const root = parseSwift(readSwift(relativePath));

    expect(root.descendantsOfType('ERROR').map((node) => node?.text)).toEqual([]);
    expect(root.hasError).toBe(false);
  });
});

describe('Swift and TypeScript declarations', () => {
  it.each(Object.entries(createSampleSnapshots()))('agree on the fields of the %s snapshot', (_name, snapshot) => {
    expectSwiftType(snapshot, 'GlanceSnapshot', SNAPSHOT_PATH);
  });

  it('agree on the fields of a mark', () => {
    expect(Object.keys(readSwiftFields(MESSAGES_PATH, 'WatchMark'))).toEqual(Object.keys(watchMarkSchema.shape));
  });

  it('agree on the fields of an acknowledgement', () => {
    const acknowledgement: MarkAcknowledgement = { id: '1', isSaved: true, message: 'WP 001 saved' };
    expectSwiftType(acknowledgement, 'MarkAcknowledgement', MESSAGES_PATH);
  });

  it.each([
    [SNAPSHOT_PATH, `supportedVersion = ${SNAPSHOT_VERSION}\n`],
    [SNAPSHOT_PATH, `agePlaceholder = "${AGE_PLACEHOLDER}"`],
    [MESSAGES_PATH, `currentVersion = ${MARK_VERSION}\n`],
    ...Object.entries(MESSAGE_KEYS).map(([name, key]) => [MESSAGES_PATH, `let ${name} = "${key}"`]),
    ['app-intents/MyGridIntent.swift', `fileName = "${GLANCE_FILE_NAME}"`],
  ])('agree in %s on %j', (relativePath, declaration) => {
    expect(readSwift(relativePath)).toContain(declaration);
  });

  it.each(['red', 'green'] as const)('agree on the %s text colour', (nightMode) => {
    expect(readSwift('watch-shared/WatchColors.swift')).toMatch(
      new RegExp(`case "${nightMode}":\\s+text = Color\\(rgb: 0x${PALETTES[nightMode].text.slice(1)}\\)`),
    );
  });

  it('translates each literal that Swift shows', () => {
    const source = SWIFT_PATHS.map(readSwift).join('\n');
    const literals = [...source.matchAll(/(?:Text\(|DisplayName\(|localized: |Resource = |shortTitle: )"(.+?)"/g)];

    expect(Object.values(nativeStrings.en)).toEqual(expect.arrayContaining(literals.map(([, text]) => text)));
  });

  it.each([nativeStrings.en.gridQuestion, nativeStrings.en.positionQuestion])('has the Siri phrase %s', (phrase) => {
    expect(readSwift('app-intents/MyGridIntent.swift')).toContain(
      phrase.replace('${applicationName}', '\\(.applicationName)'),
    );
  });
});
