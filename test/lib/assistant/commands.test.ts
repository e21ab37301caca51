import fc from 'fast-check';

import { listExamples, MAX_COMMAND_LENGTH, parseCommand, type ExampleKey } from '../../../src/lib/assistant';
import { LANGUAGES } from '../../../src/lib/settings';
import { createCommandContext, describeCommand, readCommandCases } from '../../support/assistant';

const context = createCommandContext();

describe.each(['development.txt', 'held-out.txt', 'second-held-out.txt', 'blind.txt'])('%s', (fileName) => {
  it.each(readCommandCases(fileName))('reads "%s" as %s', (text, expected) => {
    expect(describeCommand(text, context)).toBe(expected);
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('commands in %s', (language) => {
  const languageContext = createCommandContext(language);

  it.each(readCommandCases(`languages/${language}.txt`))('reads "%s" as %s', (text, expected) => {
    expect(describeCommand(text, languageContext)).toBe(expected);
  });
});

describe.each(LANGUAGES)('examples in %s', (language) => {
  const languageContext = createCommandContext(language);
  const expectedByKey: Record<ExampleKey, string> = {
    offset: 'create 100 m 0 deg from me',
    bearingOffset: 'create 400 m 60 deg magnetic from me',
    grid: 'create <30U VC 699 482>',
    position: 'position',
    measure: 'measure [CP 1]',
    navigate: 'navigate [CP 1]',
    startTrack: 'startTrack',
  };

  it.each(listExamples(language, { name: 'CP 1', grid: '\u206630U\u00a0VC\u00a0699\u00a0482\u2069' }))(
    'reads "$text"',
    ({ key, text }) => {
      expect(describeCommand(text, languageContext)).toBe(expectedByKey[key]);
    },
  );
});

describe('safety', () => {
  const commands = readCommandCases('development.txt').flatMap(([text, expected]) =>
    expected === 'none' || expected.includes('named') ? [] : [text],
  );

  it.each(['not', 'zebra'])('proposes nothing when "%s" is inserted anywhere into a command', (insertedWord) => {
    const variants = commands.flatMap((command) => {
      const words = command.split(' ');
      return [...words, ''].map((_, index) =>
        [...words.slice(0, index), insertedWord, ...words.slice(index)].join(' '),
      );
    });
    expect(variants.filter((text) => describeCommand(text, context) !== 'none')).toEqual([]);
  });

  it('proposes nothing for arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => describeCommand(text, context) === 'none'),
      { seed: 1 },
    );
  });

  it.each([
    'drop a point 100 m north of',
    'drop a point 100 m north of the waypoint',
    'drop a point at',
    'drop a point two three hundred metres north',
    'drop a point 100-200 m north',
    'drop a waypoint point five km north',
    'drop a point 100 m north of "Nowhere"',
    'drop a point called Cache near the big oak',
    'mark the cairn',
    'back bearing to Cairn',
    'navigate around Cairn',
    'move the waypoint 50 m east',
    'set my position to grid 712 479',
    'drop a point 100 m north of my target',
    'drop a point named Cache 100 north',
    'mark for hundred metres north',
    'drop a point to hundred metres north',
    'drop a point to fifty metres north',
    'drop a point to 50 m north',
    'go to fifty metres north',
    'mark for twenty five metres east',
    'mark 100 m to seventy degrees',
    'walk along Cairn',
    'drop a point 100 m north along Cairn',
    'mark point five km north',
    'drop a point 100 m North Gate',
    'drop a point 100 m from OP North',
    'end of the track',
    'start from the track',
    "I'm close to the trail",
    'go to Cairn and mark it',
    'mark here and go to Cairn',
    'drop a pin and go 100 m north',
    'move the pin 200 m east and save it',
    'mark my target',
  ])('proposes nothing for "%s"', (text) => {
    expect(describeCommand(text, context)).toBe('none');
  });
});

describe('numbers', () => {
  it.each([
    ['.5 km', '0.5 km'],
    ['1/2 mile', '0.5 mi'],
    ['1 1/2 miles', '1.5 mi'],
    ['one half mile', '0.5 mi'],
    ['two fifty metres', '250 m'],
    ['two thousand and five metres', '2005 m'],
    ['zero point zero five km', '0.05 km'],
    ['3 hundred yards', '300 yd'],
    ['1½ miles', '1.5 mi'],
    ['two and three quarter miles', '2.75 mi'],
  ])('reads "%s" as %s', (distance, expected) => {
    expect(describeCommand(`drop a pin ${distance} north`, context)).toBe(`create ${expected} 0 deg from me`);
  });
});

describe('offsets', () => {
  it.each([
    ['mark 100 m at zero eight hundred mils', 'create 100 m 800 mil from me'],
    ['mark 400 m along a bearing of 60 degrees', 'create 400 m 60 deg from me'],
    ['mark 400 m 060 M', 'create 400 m 60 default magnetic from me'],
    ['mark a point five km north', 'create 5 km 0 deg from me'],
    ['walk 200 m east and drop a pin', 'create 200 m 90 deg from me'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(describeCommand(text, context)).toBe(expected);
  });
});

describe('names', () => {
  it('prefers a command word to a waypoint of the same name', () => {
    const namedContext = createCommandContext('en', ['Point', 'North']);
    expect(describeCommand('drop a point 100 m north', namedContext)).toBe('create 100 m 0 deg from me');
  });

  it('finds a waypoint whose name is a command word', () => {
    expect(describeCommand('navigate to start', createCommandContext('en', ['Start']))).toBe('navigate [Start]');
  });

  it('finds a waypoint whose name contains a negation', () => {
    expect(describeCommand('go to no name hill', createCommandContext('en', ['No Name Hill']))).toBe(
      'navigate [No Name Hill]',
    );
  });

  it('offers both waypoints that share a name', () => {
    expect(describeCommand('go to camp', createCommandContext('en', ['Camp', 'camp']))).toBe('navigate [Camp|camp]');
  });

  it('keeps the number of a name apart from the distance after it', () => {
    expect(describeCommand('from CP 1 2 km north drop a pin', context)).toBe('create 2 km 0 deg from [CP 1]');
  });

  it('measures towards the user for a bearing from a waypoint', () => {
    expect(describeCommand('bearing from Cairn', context)).toBe('measure me origin [Cairn]');
  });
});

describe('problems', () => {
  it.each([
    ["don't go to Cairn", { code: 'negated' }],
    ['navigate to Black Tor', { code: 'unknownPlace', text: 'Black Tor' }],
    ['drop a point 100 m uphill', { code: 'unknownWords', text: 'uphill' }],
    ['drop a point 100 m', { code: 'missingDirection' }],
    ['drop a point north', { code: 'missingDistance' }],
    ['drop a point 100 north', { code: 'missingUnit', text: '100' }],
    ['drop a point 500 m at 400 degrees', { code: 'invalidBearing', text: '400 degrees' }],
    ['navigate to', { code: 'missingPlace' }],
    ['mark 30U VC 7125 479', { code: 'invalidCoordinate' }],
    ['a'.repeat(MAX_COMMAND_LENGTH + 1), { code: 'tooLong' }],
  ])('names the cause for "%s"', (text, problem) => {
    expect(parseCommand(text, context)).toMatchObject({ problem });
  });

  it('asks a user of mils for the unit of a three-digit bearing', () => {
    expect(parseCommand('drop a point 500 m bearing 045', { ...context, angleUnit: 'mil' })).toEqual({
      problem: { code: 'missingUnit', text: '045' },
    });
  });
});
