import { useEffect, useState, type ReactElement } from 'react';

import { startWalk, type WalkPath } from '../simulator/walk';
import { Select } from './fields';

const SPEED_OPTIONS: [number, string][] = [
  [1.4, 'Walking, 1.4 m/s'],
  [4, 'Running, 4 m/s'],
  [15, 'Driving, 15 m/s'],
];

export function WalkControls(): ReactElement {
  const [path, setPath] = useState<WalkPath | null>(null);
  const [speedMps, setSpeedMps] = useState(SPEED_OPTIONS[0][0]);
  useEffect(() => (path ? startWalk(path, speedMps) : undefined), [path, speedMps]);

  return (
    <>
      <Select label="Speed" value={speedMps} options={SPEED_OPTIONS} onChange={setSpeedMps} />
      {path ? (
        <button onClick={() => setPath(null)}>Stop walking</button>
      ) : (
        <>
          <button onClick={() => setPath('circuit')}>Replay a walk</button>
          <button onClick={() => setPath('heading')}>Walk on the heading</button>
        </>
      )}
    </>
  );
}
