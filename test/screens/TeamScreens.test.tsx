import { act, fireEvent, screen } from '@testing-library/react-native';

import { parseTeamDocument } from '../../src/lib/team';
import type { FakeServices } from '../fakes';
import { openMoreRow, pressButton, renderApp } from '../support/renderApp';
import { readSharingFixture } from '../support/sharing';
import { POSITION, startTeam, syncInOrder, type Device } from '../support/teams';

async function openDocument({ files, documents }: FakeServices, text: string) {
  await files.write('content://inbox/1', text);
  documents.selectDocument({ uri: 'content://inbox/1', name: 'Romer.json' });
  await openMoreRow('Team');
  await pressButton('Join team');
  await pressButton('Open invitation file');
}

async function joinAsSierra() {
  fireEvent.changeText(await screen.findByLabelText('Your name or call sign'), 'Sierra');
  await pressButton('Join team');
}

async function openTeamScreen({ services }: Device) {
  await renderApp({ services });
  await openMoreRow('Team');
  await pressButton(/^Ridge party/);
}

// On a slow machine, real timers would dismiss a snackbar or end a query while a screen is still being transformed.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('creates a team and sends its invitation through the share sheet', async () => {
  const { services } = await renderApp();
  await openMoreRow('Team');
  await pressButton('Create team');
  fireEvent.changeText(screen.getByLabelText('Team name'), 'Ridge party');
  fireEvent.changeText(screen.getByLabelText('Your name or call sign'), 'Alpha');
  await pressButton('Create team');
  await pressButton('Invite');
  await pressButton('Send invitation');

  const text = new TextDecoder().decode(await services.files.readBytes(services.share.sharedFiles[0].uri));
  expect(parseTeamDocument(text)).toMatchObject({
    invitation: { team: { name: 'Ridge party' }, inviterName: 'Alpha' },
  });
});

it('joins from an invitation only after confirmation', async () => {
  const { services, stores } = await renderApp();
  await openDocument(services, readSharingFixture('invitation-v1'));
  expect(await screen.findByText('Alpha invites you to this team.')).toBeVisible();
  expect(stores.teams.getState().teams).toEqual([]);
  await joinAsSierra();
  expect(await screen.findByText('Sierra (you)')).toBeVisible();
});

it('lists the members of a received file with their waypoints and sync time', async () => {
  const { services } = await renderApp();
  await openDocument(services, readSharingFixture('team-v1'));
  await joinAsSierra();
  expect(await screen.findByText(/^1 waypoint · Synced 10\smin ago/)).toBeVisible();
  expect(screen.getByRole('button', { name: /^Shelter/ })).toBeVisible();
});

it('names the cause when a file is half-written', async () => {
  const { services } = await renderApp();
  await openDocument(services, readSharingFixture('team-v1').slice(0, 200));
  expect(await screen.findByText(/incomplete or damaged/)).toBeVisible();
});

it('explains that automatic sync is unavailable without cloud storage, and still sends the file', async () => {
  const [alpha] = await startTeam(['Alpha'], { hasDirectory: false });
  await openTeamScreen(alpha);
  expect(screen.getByText('Automatic sync is unavailable')).toBeVisible();
  await pressButton('Send my file');
  expect(alpha.services.share.sharedFiles).toHaveLength(1);
});

it('asks for the directory again when access to it has ended', async () => {
  const [alpha] = await startTeam(['Alpha']);
  jest.spyOn(alpha.services.directories, 'listFiles').mockRejectedValue(new Error('Access is denied.'));
  await renderApp({ services: alpha.services });
  expect(await screen.findByText('Ridge party is not syncing')).toBeVisible();
  await pressButton('Review');
  expect(await screen.findByText(/The cloud folder cannot be opened/)).toBeVisible();
});

it("reports a teammate's deletion on return to the foreground and restores the waypoint", async () => {
  const [alpha, sierra] = await startTeam(['Alpha', 'Sierra']);
  await alpha.shareNewWaypoint('Shelter');
  await syncInOrder(alpha, sierra);
  await renderApp({ services: sierra.services });
  await alpha.getWaypoints().deleteWaypoints([alpha.findWaypoint('Shelter').id]);
  await alpha.syncTeam();
  await act(async () => sierra.services.appState.setInForeground(true));

  expect(await screen.findByText('A teammate deleted Shelter')).toBeVisible();
  await pressButton('Review');
  await pressButton('Restore Shelter');
  expect(await screen.findByRole('button', { name: /^Shelter/ })).toBeVisible();
});

it('shares a waypoint from its menu', async () => {
  const [alpha] = await startTeam(['Alpha']);
  await alpha.getWaypoints().createWaypoint({ name: 'Ford', position: POSITION });
  await renderApp({ services: alpha.services });
  await openMoreRow('Waypoints');
  await pressButton(/^Ford/);
  await pressButton('More actions');
  await pressButton('Share with team');
  await pressButton('Ridge party');
  expect(await screen.findByText('Ridge party · Alpha')).toBeVisible();
});

it('says that deleting a shared waypoint affects the whole team', async () => {
  const [alpha] = await startTeam(['Alpha']);
  await alpha.shareNewWaypoint('Ford');
  await openTeamScreen(alpha);
  await pressButton(/^Ford/);
  await pressButton('More actions');
  await pressButton('Delete');
  expect(await screen.findByText('Ford deleted for the whole team')).toBeVisible();
});

it('leaves a team', async () => {
  const [alpha] = await startTeam(['Alpha']);
  await openTeamScreen(alpha);
  await pressButton('More actions');
  await pressButton('Leave team');
  await pressButton('Leave and keep their waypoints');
  expect(await screen.findByText('No team yet')).toBeVisible();
});
