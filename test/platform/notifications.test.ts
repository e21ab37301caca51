import notifee, { AndroidVisibility, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotificationService } from '../../src/platform/notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const ONGOING = {
  title: 'CP 1',
  body: '250 m',
  channelName: 'Guidance',
  actions: [],
  isVisibleOnLockScreen: false,
  timeoutMs: 30_000,
};

async function showOnAndroid(changes = {}) {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await createNotificationService().showOngoing({ ...ONGOING, ...changes });
  platform.restore();
  return jest.mocked(notifee.displayNotification).mock.lastCall![0];
}

it.each([
  [false, AndroidVisibility.SECRET],
  [true, AndroidVisibility.PUBLIC],
])('maps isVisibleOnLockScreen %s to visibility %i', async (isVisibleOnLockScreen, visibility) => {
  expect((await showOnAndroid({ isVisibleOnLockScreen })).android).toMatchObject({ visibility, ongoing: true });
});

it('keeps markup in a name as text', async () => {
  expect((await showOnAndroid({ title: 'R&R <b>' })).title).toBe('R&amp;R &lt;b>');
});

it('reports the press of an action in the background, and no other event', async () => {
  const handleAction = jest.fn(async () => undefined);
  createNotificationService().setActionHandler(handleAction);
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  await handleEvent({ type: EventType.PRESS, detail: { pressAction: { id: 'default' } } });
  await handleEvent({ type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'mark' } } });
  expect(handleAction.mock.calls).toEqual([['mark']]);
});
