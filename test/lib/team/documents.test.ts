import { isMemberFileCandidate, MAX_TEAM_RECORD_COUNT, parseTeamDocument } from '../../../src/lib/team';
import { readSharingFixture } from '../../support/sharing';

const TEAM = { id: '7c1d5e0a-3f0b-4a52-9a57-0d6c2b1f8e11', name: 'Ridge party' };
const fileText = JSON.stringify(JSON.parse(readSharingFixture('team-v1')));

describe('parseTeamDocument', () => {
  it('opens a version 1 invitation', () => {
    expect(parseTeamDocument(readSharingFixture('invitation-v1'))).toEqual({
      kind: 'invitation',
      invitation: { team: TEAM, inviterName: 'Alpha', directoryName: 'Rescue team' },
    });
  });

  it('opens a version 1 team file', () => {
    const content = { name: 'Shelter', position: { latitude: 51.8840165, longitude: -3.4368374 }, precisionDigits: 4 };
    expect(parseTeamDocument(readSharingFixture('team-v1'))).toMatchObject({
      file: { team: TEAM, members: [{ name: 'Alpha' }], records: [{ content }, { id: 'old-ford', content: null }] },
    });
  });

  it('accepts the spaces that pad an overwritten file', () => {
    expect(parseTeamDocument(`${fileText}     `).kind).toBe('teamFile');
  });

  it('refuses a file that ends at any earlier character', () => {
    for (let length = 0; length < fileText.length; length++) {
      expect(parseTeamDocument(fileText.slice(0, length))).toEqual({ kind: 'refused', error: 'damaged' });
    }
  });

  it.each([
    ['a newer version', '"version":1', '"version":2', 'newerVersion'],
    ['an invalid latitude', '51.8840165', '518.840165', 'damaged'],
    ['a path in an id', TEAM.id, '../other', 'damaged'],
    ['an author who is no member', '"authorId":"alpha"', '"authorId":"sierra"', 'damaged'],
    ['another format', 'romer-team', 'geojson', 'notTeamDocument'],
  ])('refuses %s', (_, original, replacement, error) => {
    expect(parseTeamDocument(fileText.replace(original, replacement))).toEqual({ kind: 'refused', error });
  });

  it('refuses more records than the limit', () => {
    const text = JSON.stringify({ ...JSON.parse(fileText), records: Array(MAX_TEAM_RECORD_COUNT + 1).fill({}) });
    expect(parseTeamDocument(text)).toEqual({ kind: 'refused', error: 'tooLarge' });
  });
});

describe('isMemberFileCandidate', () => {
  it.each([
    ['romer-team-7c1d5e0a-alpha.json', null, true],
    ['romer-team-7c1d5e0a-alpha (conflicted copy).json', null, true],
    ['document-id-4711', 'application/json', true],
    ['document-id-4712', 'image/jpeg', false],
    ['romer-team-00000000-sierra.json', 'application/json', false],
  ])('for %s of type %s is %s', (name, mimeType, expected) => {
    expect(isMemberFileCandidate({ name, mimeType }, TEAM.id)).toBe(expected);
  });
});
