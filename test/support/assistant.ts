import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  createLexicon,
  createNameIndex,
  parseCommand,
  type CommandContext,
  type Interpretation,
  type Place,
} from '../../src/lib/assistant';
import type { Language } from '../../src/lib/settings';
import { buildWaypoint } from '../../src/lib/waypoints';
import { parseCoordinates } from '../../src/lib/coordinates';

export const USER_POSITION = parseCoordinates('30U VC 69933 48228').matches[0].position;

export const WAYPOINT_NAMES = [
  ...['CP 1', 'CP 2', 'CP 12', 'LZ', 'Cairn', 'Aid post', 'Bivouac', 'Spring', 'Glove found', 'Control'],
  ...['OP North', 'OP South', 'North Gate', 'Hill 203', 'WP 004', 'Bus stop', 'Café'],
  ...['المخيم', '山小屋', '대피소', 'Obóz', 'Старый мост', 'Вышка', 'Kamp', 'Джерело'],
];

export function createCommandContext(language: Language = 'en', names = WAYPOINT_NAMES): CommandContext {
  const lexicon = createLexicon(language);
  const waypoints = names.map((name, index) => buildWaypoint({ name, position: USER_POSITION }, `id-${index}`, 0));
  const coordinateOptions = { referencePosition: USER_POSITION };
  return { lexicon, nameIndex: createNameIndex(waypoints, lexicon), coordinateOptions, angleUnit: 'deg' };
}

function describePlace({ mention, offset }: Place): string {
  const [first] = mention?.candidates ?? [];
  const names = mention?.candidates.map(({ waypoint }) => waypoint?.name).join('|');
  const anchor = !first ? 'me' : first.reading ? `<${first.reading.text}>` : `[${names}]`;
  if (!offset) return anchor;
  const { distance, bearing } = offset;
  const parts = [
    distance.value,
    distance.unit,
    bearing.value,
    bearing.unit ?? 'default',
    bearing.north,
    'from',
    anchor,
  ];
  return parts.filter((part) => part !== null).join(' ');
}

/** Uses the notation of test/fixtures/assistant/README.md. */
function describeInterpretation(interpretation: Interpretation): string {
  if ('problem' in interpretation) return 'none';
  const { command } = interpretation;
  if (!('target' in command)) return command.intent;
  const description = `${command.intent} ${describePlace(command.target)}`;
  if (command.intent === 'create' && command.name !== null) return `${description} named ${command.name}`;
  if (command.intent === 'measure' && command.origin.mention)
    return `${description} origin ${describePlace(command.origin)}`;
  return description === 'locate me' ? 'position' : description;
}

export function describeCommand(text: string, context: CommandContext): string {
  return describeInterpretation(parseCommand(text, context));
}

/** Returns pairs of a command and its expected description. */
export function readCommandCases(fileName: string): [string, string][] {
  const lines = readFileSync(join('test/fixtures/assistant', fileName), 'utf8').trim().split('\n');
  return lines.map((line) => line.split(' => ') as [string, string]);
}
