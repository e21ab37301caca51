import { Geodesic } from 'geographiclib-geodesic';

import { simulator } from './simulator';

const STEP_INTERVAL_MS = 1000;

/** A closed 1.6 km circuit, repeated until the walk is stopped. */
const CIRCUIT_LEGS = [
  { courseDeg: 104, lengthM: 500, gradient: -0.12 },
  { courseDeg: 194, lengthM: 300, gradient: -0.05 },
  { courseDeg: 284, lengthM: 500, gradient: 0.12 },
  { courseDeg: 14, lengthM: 300, gradient: 0.05 },
];

/** `circuit` follows a fixed loop; `heading` follows the simulator's heading, so the user can steer. */
export type WalkPath = 'circuit' | 'heading';

function getCircuitLeg(walkedM: number): (typeof CIRCUIT_LEGS)[number] {
  let remainingM = walkedM % CIRCUIT_LEGS.reduce((sumM, leg) => sumM + leg.lengthM, 0);
  return CIRCUIT_LEGS.find((leg) => (remainingM -= leg.lengthM) < 0) ?? CIRCUIT_LEGS[0];
}

/** Moves the simulated phone once a second from its current position. Returns a function that stops it. */
export function startWalk(path: WalkPath, speedMps: number): () => void {
  const stepM = (speedMps * STEP_INTERVAL_MS) / 1000;
  let walkedM = 0;
  const timer = setInterval(() => {
    const { position, altitudeM, headingDeg } = simulator.getState();
    const { courseDeg, gradient } =
      path === 'circuit' ? getCircuitLeg(walkedM) : { courseDeg: headingDeg, gradient: 0 };
    const { lat2 = 0, lon2 = 0 } = Geodesic.WGS84.Direct(position.latitude, position.longitude, courseDeg, stepM);
    walkedM += stepM;
    simulator.setState({
      position: { latitude: lat2, longitude: lon2 },
      altitudeM: altitudeM + gradient * stepM,
      speedMps,
      courseDeg,
      headingDeg: courseDeg,
    });
  }, STEP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    simulator.setState({ speedMps: 0 });
  };
}
