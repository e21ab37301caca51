import type { Scene } from '../support/scene';
import { openSampleTeam } from '../support/sharing';

function createSheetScene(name: string, controlNames: string[]): Scene {
  return {
    name,
    async setUp(app) {
      await openSampleTeam(app);
      for (const controlName of controlNames) await app.tap(controlName);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'team-empty', setUp: (app) => app.navigate('Teams') },
  {
    name: 'team-create',
    async setUp(app) {
      await app.navigate('Teams');
      await app.tap('Create team');
      await app.fill('Team name', 'Search team B');
    },
  },
  {
    name: 'team-list',
    async setUp(app) {
      await openSampleTeam(app, { teammateActions: ['add', 'delete'] });
      await app.navigate('Teams');
    },
  },
  { name: 'team-members', setUp: (app) => openSampleTeam(app, { teammateActions: ['add', 'add', 'add'] }) },
  { name: 'team-no-cloud', setUp: (app) => openSampleTeam(app, { hasDirectory: false }) },
  {
    name: 'team-deleted-and-skipped',
    setUp: (app) => openSampleTeam(app, { teammateActions: ['delete', 'truncate'] }),
  },
  {
    name: 'team-directory-lost',
    async setUp(app) {
      await openSampleTeam(app, { teammateActions: ['moveWithWrongClock'] });
      await app.simulate({ hasCloudStorage: false });
      await app.tap('Sync');
    },
  },
  createSheetScene('team-invite', ['Invite']),
  createSheetScene('team-share', ['Share waypoints']),
  createSheetScene('team-menu', ['More actions']),
  createSheetScene('team-leave', ['More actions', 'Leave team']),
  {
    name: 'team-join',
    async setUp(app) {
      await app.evaluate((romer) => romer.simulateTeammate('invite'));
      await app.waitForText('Ridge party');
    },
  },
  ...(['add', 'truncate'] as const).map((action): Scene => ({
    name: `team-file-${action}`,
    async setUp(app) {
      await openSampleTeam(app, { hasDirectory: false });
      await app.evaluate((romer, teammateAction) => romer.simulateTeammate(teammateAction), action);
      await app.waitForText(action === 'add' ? 'Merge' : 'This file cannot be used');
    },
  })),
];
