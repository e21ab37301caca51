import { Geodesic } from 'geographiclib-geodesic';

import { parseCommand, resolveCommand, type PlaceCommand, type ProposalContext } from '../../../src/lib/assistant';
import { createCommandContext, USER_POSITION } from '../../support/assistant';

const commandContext = createCommandContext();
const context: ProposalContext = {
  user: { position: USER_POSITION, precisionDigits: 5 },
  choices: new Map(),
  paceCountPer100m: 62.5,
  getBearingFrame: () => ({ declinationDeg: 10, convergenceDeg: 2, north: 'grid', unit: 'mil' }),
};

function parsePlaceCommand(text: string): PlaceCommand {
  const interpretation = parseCommand(text, commandContext);
  if ('command' in interpretation && 'target' in interpretation.command) return interpretation.command;
  throw new Error(`"${text}" is not a command with a place.`);
}

it.each([
  ['100 m north', 100, 2],
  ['100 yards true east', 91.44, 90],
  ['1000 feet at 30 degrees magnetic', 304.8, 40],
  ['2 miles bearing 1600', 3218.688, 92],
  ['125 paces at 800 mils true', 200, 45],
])('projects "%s" %d m away on a true bearing of %d°', (offset, distanceM, bearingDeg) => {
  const interpretation = parseCommand(`drop a point ${offset}`, { ...commandContext, angleUnit: 'mil' });
  const resolution = resolveCommand((interpretation as { command: PlaceCommand }).command, context);
  const { lat2, lon2 } = Geodesic.WGS84.Direct(USER_POSITION.latitude, USER_POSITION.longitude, bearingDeg, distanceM);
  const position = { latitude: expect.closeTo(lat2 ?? NaN, 7), longitude: expect.closeTo(lon2 ?? NaN, 7) };
  expect(resolution).toMatchObject({ proposal: { target: { position } } });
});

it('keeps the precision of the grid that an offset starts from', () => {
  const resolution = resolveCommand(parsePlaceCommand('mark 300 m south of 30U VC 712 479'), context);
  expect(resolution).toMatchObject({ proposal: { target: { precisionDigits: 3 } } });
});

it('asks for a choice between several waypoints', () => {
  expect(resolveCommand(parsePlaceCommand('go to OP'), context)).toMatchObject({ ambiguousMention: { text: 'OP' } });
});

it('needs a fix for an offset from the user', () => {
  expect(resolveCommand(parsePlaceCommand('mark 100 m north'), { ...context, user: null })).toEqual({ needsFix: true });
});

it('needs no fix for an offset from a waypoint', () => {
  const resolution = resolveCommand(parsePlaceCommand('mark 100 m north of Cairn'), { ...context, user: null });
  expect(resolution).toMatchObject({ proposal: { dependsOnFix: false } });
});

it('refuses an offset of more than 1,000 km', () => {
  expect(resolveCommand(parsePlaceCommand('mark 1001 km north'), context)).toEqual({
    problem: { code: 'invalidDistance' },
  });
});
