import { resolveLanguage } from '../../../src/lib/settings';

describe('resolveLanguage', () => {
  it('takes the first system language that Romer has', () => {
    expect(resolveLanguage('system', ['nl-NL', 'pt-BR', 'en-GB'])).toBe('pt');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', ['nl-NL'])).toBe('en');
  });

  it('prefers the setting to the system language', () => {
    expect(resolveLanguage('uk', ['de-DE'])).toBe('uk');
  });
});
