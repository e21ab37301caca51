import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { simulator, type SimulatorState } from '../simulator/simulator';

type NameOfType<Value> = {
  [Name in keyof SimulatorState]: SimulatorState[Name] extends Value ? Name : never;
}[keyof SimulatorState];

type SelectProps<Value> = {
  label: string;
  value: Value;
  /** Values, or pairs of a value and its caption. */
  options: readonly (Value | [Value, string])[];
  onChange: (value: Value) => void;
};

export function Select<Value extends string | number>(props: SelectProps<Value>): ReactElement {
  const options = props.options.map((option): [Value, string] =>
    Array.isArray(option) ? option : [option, String(option)],
  );
  return (
    <label>
      {props.label}
      <select value={props.value} onChange={(event) => props.onChange(options[event.target.selectedIndex][0])}>
        {options.map(([value, caption]) => (
          <option key={value} value={value}>
            {caption}
          </option>
        ))}
      </select>
    </label>
  );
}

export function SelectField<Name extends NameOfType<string | number>>({
  name,
  ...props
}: { name: Name } & Pick<SelectProps<SimulatorState[Name]>, 'label' | 'options'>): ReactElement {
  const value = useStore(simulator, (state) => state[name]);
  return <Select {...props} value={value} onChange={(newValue) => simulator.setState({ [name]: newValue })} />;
}

export function CheckboxField({ label, name }: { label: string; name: NameOfType<boolean> }): ReactElement {
  const isChecked = useStore(simulator, (state) => state[name]);
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={() => simulator.setState({ [name]: !isChecked })} />
    </label>
  );
}

type SliderFieldProps = { label: string; name: NameOfType<number>; unit: string; min: number; max: number };

export function SliderField({ label, name, unit, min, max }: SliderFieldProps): ReactElement {
  const value = useStore(simulator, (state) => state[name]);
  return (
    <label>
      {label} {Math.round(value)}
      {unit}
      <input
        type="range"
        min={min}
        max={max}
        value={value}
        onChange={(event) => simulator.setState({ [name]: event.target.valueAsNumber })}
      />
    </label>
  );
}

function parsePosition(text: string): SimulatorState['position'] | null {
  const [latitude, longitude] = text.split(',').map(parseFloat);
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 ? { latitude, longitude } : null;
}

export function PositionField(): ReactElement {
  const { latitude, longitude } = useStore(simulator, (state) => state.position);
  const [draft, setDraft] = useState<string | null>(null);

  function changeText(text: string): void {
    setDraft(text);
    const position = parsePosition(text);
    if (position) simulator.setState({ position });
  }

  return (
    <label>
      Latitude, longitude
      <input
        type="text"
        value={draft ?? `${latitude.toFixed(6)}, ${longitude.toFixed(6)}`}
        aria-invalid={draft !== null && parsePosition(draft) === null}
        onChange={(event) => changeText(event.target.value)}
        onBlur={() => setDraft(null)}
      />
    </label>
  );
}
