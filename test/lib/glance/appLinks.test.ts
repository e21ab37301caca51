import { createAppLink, parseAppLink } from '../../../src/lib/glance/appLinks';

describe('parseAppLink', () => {
  it.each(['position', 'guidance', 'activity', 'mark', 'scan'] as const)('reads the link to %s', (destination) => {
    expect(parseAppLink(createAppLink(destination))).toBe(destination);
  });

  it.each(['ROMER://Scan', 'romer://scan/', 'romer:///scan'])('accepts the spelling %s', (url) => {
    expect(parseAppLink(url)).toBe('scan');
  });

  it.each([
    '',
    'romer://',
    'romer://delete',
    'romer://constructor',
    'romer://mark?save=true',
    'romer://mark/51,-3',
    'romer://mark#now',
    'romer://mark\n',
    'other-romer://mark',
    'file:///mark.gpx',
  ])('refuses %j', (url) => {
    expect(parseAppLink(url)).toBeNull();
  });
});
