import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { parseCoordinates } from '../../src/lib/coordinates';
import { computeDestination, computeLine } from '../../src/lib/geodesy';
import { createFakeDatabaseFile } from '../fakes/database';
import { createFakeLocation, FAKE_POSITION } from '../fakes/location';
import { createFakeSpeech } from '../fakes/speech';
import { createFakeVoiceInput } from '../fakes/voiceInput';
import { openMoreRow, pressButton, renderApp } from '../support/renderApp';

async function openAssistant(options: Parameters<typeof renderApp>[0] = {}) {
  const runtime = await renderApp({
    seed: async ({ stores }) => {
      await stores.waypoints.getState().createWaypoints([
        { name: 'OP North', position: computeDestination(FAKE_POSITION, 0, 500) },
        { name: 'OP East', position: computeDestination(FAKE_POSITION, 90, 800) },
      ]);
    },
    ...options,
  });
  await openMoreRow('Assistant');
  return runtime;
}

async function sendCommand(text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Command'), text);
  await pressButton('Send');
}

it('acceptance check 9: "drop a point 100 m north of me" asks first, then saves a waypoint 100 m north', async () => {
  const { stores } = await openAssistant({ seed: undefined });
  await sendCommand('drop a point 100 m north of me');
  expect(await screen.findByText('Save this waypoint?')).toBeVisible();
  expect(screen.getByText('30U VC 69933 48328')).toBeVisible();
  expect(stores.waypoints.getState().waypoints).toEqual([]);

  await pressButton('Save');
  await screen.findByText('WP 001 saved');
  const [waypoint] = stores.waypoints.getState().waypoints;
  const { distanceM, bearingDeg } = computeLine(FAKE_POSITION, waypoint.position);
  expect(distanceM).toBeCloseTo(100, 1);
  expect(Math.min(bearingDeg, 360 - bearingDeg)).toBeLessThan(1);
  expect(waypoint.source).toBe('assistant');
});

it('saves nothing on Cancel and returns the command to the field', async () => {
  const { stores } = await openAssistant({ seed: undefined });
  await sendCommand('mark here');
  await pressButton('Cancel');
  expect(await screen.findByDisplayValue('mark here')).toBeVisible();
  expect(stores.waypoints.getState().waypoints).toEqual([]);
});

it('keeps the proposal open when the write fails', async () => {
  const databaseFile = createFakeDatabaseFile();
  await openAssistant({ services: { databaseFile } });
  await sendCommand('mark here');
  databaseFile.setReadOnly(true);
  await pressButton('Save');
  expect(await screen.findByText(/could not|couldn/i)).toBeVisible();
  expect(screen.getByText('Save this waypoint?')).toBeVisible();
});

it('asks which waypoint is meant, then navigates to the chosen one', async () => {
  const { stores } = await openAssistant();
  await sendCommand('take me to the OP');
  expect(await screen.findByText('Which “OP” do you mean?')).toBeVisible();
  await pressButton(/OP East/);
  expect(stores.guidance.getState().plan).toBeNull();
  await pressButton('Navigate');
  await screen.findByRole('heading', { name: 'Compass' });
  expect(stores.guidance.getState().plan?.name).toBe('OP East');
});

it('offers examples for a negated command', async () => {
  await openAssistant();
  await sendCommand("don't start a track");
  expect(await screen.findByText('Nothing done')).toBeVisible();
  expect(screen.getByRole('button', { name: 'What is my grid?' })).toBeVisible();
});

it('starts a track after confirmation', async () => {
  const { stores } = await openAssistant();
  await pressButton('Start a track');
  expect(stores.tracks.getState().activeTrack).toBeNull();
  await pressButton('Start recording');
  await screen.findByText('Recording a track');
  expect(stores.tracks.getState().activeTrack?.state).toBe('recording');
});

it('stops a track after confirmation', async () => {
  const { stores } = await openAssistant({ seed: ({ stores }) => stores.tracks.getState().startRecording('Patrol') });
  await sendCommand('stop recording');
  await screen.findByText('Stop recording Patrol?');
  expect(stores.tracks.getState().activeTrack?.state).toBe('recording');
  await pressButton('Stop and save');
  await waitFor(() => expect(stores.tracks.getState().activeTrack).toBeNull());
});

it('resumes a paused track instead of starting another', async () => {
  const { stores } = await openAssistant({
    seed: async ({ stores }) => {
      await stores.tracks.getState().startRecording('Patrol');
      await stores.tracks.getState().pauseRecording();
    },
  });
  await sendCommand('start a track');
  await screen.findByText('Resume recording Patrol?');
  await pressButton('Resume');
  await screen.findByText('Recording a track');
  expect(stores.tracks.getState().activeTrack).toMatchObject({ name: 'Patrol', state: 'recording' });
});

it('asks which reading of a coordinate is meant, then saves the chosen one', async () => {
  const { stores } = await openAssistant({ seed: undefined });
  await sendCommand('mark 30S 469933 4148228');
  await screen.findByText(/^Which “.+” do you mean\?$/);
  await pressButton(/Letter read as hemisphere/);
  await pressButton('Save');
  await screen.findByText('WP 001 saved');
  expect(stores.waypoints.getState().waypoints[0].position.latitude).toBeLessThan(0);
});

it('gives the age of a stale fix', async () => {
  const { services } = await openAssistant();
  await act(() => services.clock.advanceMs(240_000));
  await sendCommand('where am I');
  expect(await screen.findByText('Based on your position 4 min ago.')).toBeVisible();
});

it('answers from the latest fix on Update', async () => {
  const location = createFakeLocation();
  const { services } = await openAssistant({ services: { location } });
  await act(() => services.clock.advanceMs(240_000));
  await sendCommand('where am I');
  const [{ position }] = parseCoordinates('30U VC 69933 48328').matches;
  await act(() => location.emitFix({ position, timeMs: services.clock.getNowMs() }));
  await pressButton('Update');
  expect(await screen.findByText('30U VC 69933 48328')).toBeVisible();
  expect(screen.queryByText(/^Based on your position/)).toBeNull();
});

it('answers in the units that the question names', async () => {
  await openAssistant({ settings: { paceCountPer100m: 60 } });
  await sendCommand('how many paces to OP East');
  expect(await screen.findByText(/^480/)).toBeVisible();
});

it('answers once the first fix arrives', async () => {
  const location = createFakeLocation({ fix: null });
  await openAssistant({ services: { location } });
  await sendCommand('where am I');
  await act(() => location.emitFix({}));
  expect(await screen.findByText('30U VC 69933 48228')).toBeVisible();
});

it.each([
  [true, ['OP East. 800 metres, bearing zero nine zero degrees true.']],
  [false, []],
])('speaks an answer only with voice on: %s', async (isVoiceEnabled, expectedTexts) => {
  const speech = createFakeSpeech();
  await openAssistant({ services: { speech }, settings: { isVoiceEnabled, northReference: 'true' } });
  await sendCommand('bearing to OP East');
  await screen.findByText('Range');
  expect(speech.spokenTexts).toEqual(expectedTexts);
});

it('proposes a spoken command', async () => {
  const voiceInput = createFakeVoiceInput();
  await openAssistant({ services: { voiceInput } });
  await pressButton('Speak a command');
  await act(async () => voiceInput.emitResult({ text: 'mark grid seven one two four seven niner' }));
  expect(await screen.findByText('30U VC was taken from your position.')).toBeVisible();
});

it('links to the system settings when the microphone is denied', async () => {
  const voiceInput = createFakeVoiceInput();
  const { services } = await openAssistant({ services: { voiceInput } });
  await pressButton('Speak a command');
  await act(async () => voiceInput.emitResult({ failure: 'denied' }));
  await pressButton('Open settings');
  expect(services.system.openSettings).toHaveBeenCalled();
});

it('closes the microphone when the user leaves the screen', async () => {
  const voiceInput = createFakeVoiceInput();
  await openAssistant({ services: { voiceInput } });
  await pressButton('Speak a command');
  await pressButton('Back');
  expect(voiceInput.isListening()).toBe(false);
});

it('has no microphone button without an on-device recognizer', async () => {
  await openAssistant({ services: { voiceInput: createFakeVoiceInput({ isSupported: false }) } });
  await screen.findByLabelText('Command');
  expect(screen.queryByRole('button', { name: 'Speak a command' })).toBeNull();
});
