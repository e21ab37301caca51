import { readRecentConversions, writeRecentConversion } from '../../src/db/conversionRepository';
import { createTestDatabase } from '../fakes/database';

async function writeAndReadTexts(texts: string[]) {
  const database = await createTestDatabase();
  for (const text of texts) {
    await writeRecentConversion(database, { text, format: 'mgrs', datumId: 'WGS84', localGridId: null });
  }
  return (await readRecentConversions(database)).map((conversion) => conversion.text);
}

it('moves a repeated conversion to the top of the list', async () => {
  expect(await writeAndReadTexts(['A', 'B', 'A'])).toEqual(['A', 'B']);
});

it('keeps the newest 20 conversions', async () => {
  const texts = Array.from({ length: 25 }, (_, index) => String(index));
  expect(await writeAndReadTexts(texts)).toEqual(texts.slice(5).reverse());
});
