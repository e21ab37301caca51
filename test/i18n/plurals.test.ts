describe('plurals without the Intl.PluralRules that Hermes lacks', () => {
  const { PluralRules } = Intl;
  const CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other'];

  afterEach(() => Object.assign(Intl, { PluralRules }));

  function selectCategories(language: string, counts: number[]) {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.resetModules();
    const i18n = jest.requireActual('../../src/i18n/createI18n').createI18n();
    i18n.addResources(language, 'sample', Object.fromEntries(CATEGORIES.map((name) => [`item_${name}`, name])));
    return counts.map((count) => i18n.t('sample:item', { lng: language, count }));
  }

  it('selects all six Arabic forms', () => {
    expect(selectCategories('ar', [0, 1, 2, 3, 11, 100])).toEqual(CATEGORIES);
  });

  it('selects the Ukrainian forms', () => {
    expect(selectCategories('uk', [21, 22, 12])).toEqual(['one', 'few', 'many']);
  });
});
