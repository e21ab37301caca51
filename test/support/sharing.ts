import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readSharingFixture(name: 'qr-v1' | 'invitation-v1' | 'team-v1'): string {
  return readFileSync(join(__dirname, '../fixtures/sharing', `${name}.json`), 'utf8');
}
