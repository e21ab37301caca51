import fc from 'fast-check';

import { readDeletedWaypoints } from '../../src/db/waypointRepository';
import type { TeamFile } from '../../src/lib/team';
import { captureOwnFile, startTeam, syncInOrder, TEAM, type Device } from '../support/teams';

type Step = { name: keyof typeof STEPS; deviceIndex: number; choice: number };
/** `sentFiles` holds every file sent so far, so that files also arrive late, twice and out of order. */
type StepContext = { device: Device; choice: number; stepIndex: number; sentFiles: TeamFile[] };

const CLOCK_CHANGES_MS = [1, 60_000, -3_600_000, 365 * 86_400_000, -365 * 86_400_000];

function chooseOne<Item>(items: readonly Item[], choice: number): Item[] {
  return items.length === 0 ? [] : [items[choice % items.length]];
}

function chooseWaypointIds({ device, choice }: StepContext): string[] {
  return chooseOne(device.getWaypoints().waypoints, choice).map(({ id }) => id);
}

const STEPS = {
  share: ({ device, stepIndex }) => device.shareNewWaypoint(`WP ${stepIndex}`),
  edit: (context) =>
    context.device.getWaypoints().updateWaypoints(chooseWaypointIds(context), () => ({
      position: { latitude: context.stepIndex / 7, longitude: context.choice / 3 },
    })),
  delete: (context) => context.device.getWaypoints().deleteWaypoints(chooseWaypointIds(context)),
  withdraw: (context) => context.device.getTeams().withdrawWaypoints(TEAM.id, chooseWaypointIds(context)),
  restore: async ({ device, choice }) => {
    const ids = chooseOne(await readDeletedWaypoints(device.database), choice).map(({ id }) => id);
    await device.getWaypoints().restoreWaypoints(ids);
  },
  changeClock: ({ device, choice }) => device.services.clock.advanceMs(chooseOne(CLOCK_CHANGES_MS, choice)[0]),
  sync: ({ device }) => device.syncTeam(),
  send: async ({ device, sentFiles }) => sentFiles.push(await captureOwnFile(device)),
  receive: ({ device, choice, sentFiles }) =>
    Promise.all(chooseOne(sentFiles, choice).map(device.getTeams().receiveFile)),
} satisfies Record<string, (context: StepContext) => unknown>;

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  name: fc.constantFrom(...(Object.keys(STEPS) as Step['name'][]), 'edit', 'sync', 'sync'),
  deviceIndex: fc.nat(2),
  choice: fc.nat(100),
});

it('converges on three devices whatever the order of their edits and syncs', async () => {
  const scenario = fc.array(stepArbitrary, { minLength: 20, maxLength: 60 });
  const finalOrder = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });

  const property = fc.asyncProperty(scenario, finalOrder, async (steps, deviceIndices) => {
    const devices = await startTeam(['Alpha', 'Sierra', 'Kilo']);
    await devices[0].shareNewWaypoint('Shelter');
    await syncInOrder(...devices);
    const sentFiles: TeamFile[] = [];
    for (const [stepIndex, { name, deviceIndex, choice }] of steps.entries()) {
      await STEPS[name]({ device: devices[deviceIndex], choice, stepIndex, sentFiles });
    }

    const round = deviceIndices.map((index) => devices[index]);
    await syncInOrder(...round, ...round);
    const [first, second, third] = devices.map((device) => device.listSharedContent());
    expect(second).toEqual(first);
    expect(third).toEqual(first);
  });
  await fc.assert(property, { seed: 2027, numRuns: 60 });
}, 120_000);
