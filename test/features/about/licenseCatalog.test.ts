import { dependencies } from '../../../package.json';
import { LICENSE_CATALOG } from '../../../src/features/about/licenseCatalog';

describe('licence catalog (regenerate with npm run generate:licenses)', () => {
  it('lists every production dependency', () => {
    const listedNames = LICENSE_CATALOG.components.map((component) => component.name);
    expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
  });

  it('names a licence for every component', () => {
    expect(LICENSE_CATALOG.components.filter((component) => component.license === '')).toEqual([]);
  });
});
