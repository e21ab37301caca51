import type { ReactElement } from 'react';

import { TEAMMATE_ACTIONS, type TeammateAction } from '../simulator/teammate';
import { CheckboxField } from './fields';

export function TeammateControls(): ReactElement {
  return (
    <>
      <CheckboxField label="Cloud storage" name="hasCloudStorage" />
      {Object.entries(TEAMMATE_ACTIONS).map(([action, label]) => (
        <button key={action} onClick={() => void window.romer.simulateTeammate(action as TeammateAction)}>
          {label}
        </button>
      ))}
    </>
  );
}
