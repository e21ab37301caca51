import { expect, test } from './support/test';

test('edits a number in a sheet with the keypad in night mode', async ({ app, page }) => {
  await app.open({ settings: { nightMode: 'red' } });
  await app.openTab('Compass');
  await app.tap('Enter bearing');
  const field = page.getByRole('textbox', { name: 'Bearing' });
  await field.fill('');

  for (const key of ['1', '9', '3', 'Move cursor left', 'Delete character', '2']) await app.tap(key);

  await expect(field).toHaveValue('123');
  await expect(field).toBeInViewport();
});
