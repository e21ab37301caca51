import { BRITISH_NATIONAL_GRID } from '../../../src/lib/geodesy';
import {
  buildCustomDatum,
  createDatumForm,
  createLocalGridForm,
  readDatumForm,
  readLocalGridForm,
} from '../../../src/lib/referenceSystems';
import { SURVEY_DATUM } from '../../support/referenceSystems';

describe('datum form', () => {
  const form = createDatumForm(buildCustomDatum(SURVEY_DATUM, 'id'));

  it('reads an unedited form back to the same datum', () => {
    expect(readDatumForm(form, []).draft).toEqual(SURVEY_DATUM);
  });

  it.each([
    ['tx', '2000.1', 2000],
    ['tz', '-2001', 2000],
    ['scalePpm', '100.5', 100],
    ['ry', '-101', 100],
  ])('refuses %s = %s', (field, text, limit) => {
    expect(readDatumForm({ ...form, [field]: text }, [])).toEqual({
      draft: null,
      errors: { [field]: { code: 'outOfRange', range: { minimum: -limit, maximum: limit } } },
    });
  });

  it('accepts the limits themselves', () => {
    expect(readDatumForm({ ...form, tx: '-2000', scalePpm: '100' }, []).errors).toEqual({});
  });

  it('ignores the rotation fields with 3 parameters', () => {
    expect(readDatumForm({ ...form, parameterCount: 3, rx: 'x' }, []).draft).toMatchObject({
      convention: 'translation',
      parameters: [446.448, -125.157, 542.06],
    });
  });

  it.each(['ellipsoid', 'convention'])('requires a choice of %s', (field) => {
    expect(readDatumForm({ ...form, [field]: null }, []).errors).toEqual({ [field]: { code: 'choiceRequired' } });
  });

  it('reads a custom ellipsoid', () => {
    const changes = { ellipsoid: 'custom', semiMajorAxisM: '6 377 276,345', inverseFlattening: '300,8017' } as const;
    expect(readDatumForm({ ...form, ...changes }, []).draft?.ellipsoid).toEqual({
      semiMajorAxisM: 6377276.345,
      inverseFlattening: 300.8017,
    });
  });

  it('refuses a name that differs from another only in case and spaces', () => {
    expect(readDatumForm({ ...form, name: 'wgs84' }, ['WGS 84']).errors).toEqual({ name: { code: 'nameInUse' } });
  });
});

describe('local grid form', () => {
  const form = createLocalGridForm(BRITISH_NATIONAL_GRID);

  it('reads a preset back to its parameters', () => {
    expect(readLocalGridForm(form, []).draft).toEqual({
      name: 'OSGB36 / British National Grid',
      datumId: 'EPSG:1314',
      centralMeridianDeg: -2,
      originLatitudeDeg: 49,
      scale: 0.9996012717,
      falseEastingM: 400_000,
      falseNorthingM: -100_000,
    });
  });

  it('has no default name, datum or central meridian', () => {
    const { errors } = readLocalGridForm(createLocalGridForm(), []);
    expect(Object.keys(errors).sort()).toEqual(['centralMeridianDeg', 'datumId', 'name']);
  });

  it('refuses a false easting that reads both as 500 and as 500000', () => {
    expect(readLocalGridForm({ ...form, falseEastingM: '500,000' }, []).errors).toEqual({
      falseEastingM: { code: 'ambiguousSeparator' },
    });
  });

  it('reads back a stored false easting that has three decimals', () => {
    const storedForm = createLocalGridForm({ ...BRITISH_NATIONAL_GRID, falseEastingM: 304.801 });
    expect(readLocalGridForm(storedForm, []).draft?.falseEastingM).toBe(304.801);
  });
});
