import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { simulator } from '../simulator/simulator';

export function EventLog(): ReactElement {
  const events = useStore(simulator, (state) => state.events);
  if (events.length === 0) return <p>Shared files, speech and notifications appear here.</p>;
  return (
    <ol role="log">
      {[...events].reverse().map(({ source, text, downloadUrl, fileName }, index) => (
        <li key={events.length - index}>
          <strong>{source}</strong>{' '}
          {downloadUrl ? (
            <a href={downloadUrl} download={fileName} target="_blank" rel="noreferrer">
              {text}
            </a>
          ) : (
            text
          )}
        </li>
      ))}
    </ol>
  );
}
