import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { LANGUAGE_NAMES } from '../../../src/lib/settings';
import { HOUR_MS } from '../../../src/lib/time/durations';
import { restartPreview } from '../restartPreview';
import { simulator, type SimulatedPermission } from '../simulator/simulator';
import { EventLog } from './EventLog';
import { CheckboxField, PositionField, Select, SelectField, SliderField } from './fields';
import { GlanceControls } from './GlanceControls';
import { TeammateControls } from './TeammateControls';
import { WalkControls } from './WalkControls';

const PERMISSIONS: SimulatedPermission[] = ['granted', 'undetermined', 'denied', 'blocked'];
const CLOCK_OFFSETS = [0, 1, 6, 12, 24, 24 * 180].map((hours): [number, string] => [hours * HOUR_MS, `+${hours} h`]);
const TEXT_SCALES = [1, 1.3, 1.6, 2].map((scale): [number, string] => [scale, `${scale * 100}%`]);
const LANGUAGES = Object.entries(LANGUAGE_NAMES);

type FrameStyleFieldProps = { label: string; frame: HTMLElement; property: string; options: string[] };

function FrameStyleField({ label, frame, property, options }: FrameStyleFieldProps): ReactElement {
  const [value, setValue] = useState(options[0]);
  function changeValue(newValue: string): void {
    setValue(newValue);
    frame.style.setProperty(property, newValue);
  }
  return <Select label={label} value={value} options={options} onChange={changeValue} />;
}

function SystemLanguageField(): ReactElement {
  const language = useStore(simulator, (state) => state.systemLanguage.split('-')[0]);
  function changeLanguage(systemLanguage: string): void {
    simulator.setState({ systemLanguage });
    restartPreview();
  }
  return <Select<string> label="System language" value={language} options={LANGUAGES} onChange={changeLanguage} />;
}

/** `frame` is the iframe that holds the app. */
export function Panel({ frame, onEraseData }: { frame: HTMLElement; onEraseData: () => void }): ReactElement {
  return (
    <>
      <h2>Outside the app</h2>
      <EventLog />
      <h2>Location</h2>
      <PositionField />
      <SliderField label="Altitude" name="altitudeM" unit=" m" min={-400} max={5000} />
      <SliderField label="Accuracy" name="accuracyM" unit=" m" min={1} max={200} />
      <SelectField label="GPS" name="gps" options={['on', 'searching', 'off']} />
      <WalkControls />
      <h2>Orientation</h2>
      <SliderField label="Heading" name="headingDeg" unit="°" min={0} max={359} />
      <SliderField label="Pitch" name="pitchDeg" unit="°" min={-90} max={180} />
      <SliderField label="Roll" name="rollDeg" unit="°" min={-90} max={90} />
      <SelectField label="Compass accuracy" name="headingAccuracy" options={['high', 'low', 'unavailable']} />
      <h2>Permissions</h2>
      <SelectField label="Location" name="locationPermission" options={[...PERMISSIONS, 'approximate']} />
      <SelectField label="Camera" name="cameraPermission" options={PERMISSIONS} />
      <SelectField label="Microphone" name="microphonePermission" options={PERMISSIONS} />
      <SelectField label="Notifications" name="notificationPermission" options={PERMISSIONS} />
      <h2>Widgets and watch</h2>
      <GlanceControls />
      <h2>Teammate</h2>
      <TeammateControls />
      <h2>Phone</h2>
      <CheckboxField label="Online" name="isOnline" />
      <CheckboxField label="App in foreground" name="isInForeground" />
      <CheckboxField label="Storage full" name="isStorageFull" />
      <CheckboxField label="Database damaged" name="isDatabaseBroken" />
      <SelectField label="Clock" name="clockOffsetMs" options={CLOCK_OFFSETS} />
      <SystemLanguageField />
      <SelectField label="Text size" name="textScale" options={TEXT_SCALES} />
      <FrameStyleField label="Appearance" frame={frame} property="color-scheme" options={['light', 'dark']} />
      <FrameStyleField label="Width" frame={frame} property="width" options={['390px', '320px', '430px']} />
      <button onClick={restartPreview}>Restart the app</button>
      <button onClick={onEraseData}>Erase its data</button>
    </>
  );
}
