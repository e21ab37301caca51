import { readFileSync } from 'node:fs';

import type { StampLayout } from '../../src/lib/gridCamera/stampLayout';
import type { StamperService } from '../../src/services/stamper';

export type FakeStamper = StamperService & { getStampedText: () => string[] };

/** Records the text of the latest stamp, and returns a plain grey JPEG. */
export function createFakeStamper(): FakeStamper {
  let latestLines: StampLayout['lines'] = [];
  return {
    async drawStamp(_image, { lines }) {
      latestLines = lines;
      return new Uint8Array(readFileSync('test/fixtures/gridCamera/gray.jpg'));
    },
    getStampedText: () => latestLines.map(({ text }) => text),
  };
}
