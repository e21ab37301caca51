import { findDevelopmentSources } from '../../dev/findDevelopmentSources';

describe('findDevelopmentSources', () => {
  it('reports stand-ins, fakes and preview packages', () => {
    const sources = ['/App.tsx', '/dev/preview/index.tsx', '/romer/test/fakes/files.ts', '/node_modules/sql.js/a.js'];
    expect(findDevelopmentSources(sources, '/romer')).toEqual([
      'dev/preview/index.tsx',
      'test/fakes/files.ts',
      'node_modules/sql.js/a.js',
    ]);
  });

  it('accepts a directory named dev inside a dependency', () => {
    expect(findDevelopmentSources(['/App.tsx', '/node_modules/expo/dev/index.js'], '/romer')).toEqual([]);
  });

  it('refuses a source map whose paths are not relative to the project', () => {
    expect(() => findDevelopmentSources(['/other/App.tsx'], '/romer')).toThrow('App.tsx');
  });
});
