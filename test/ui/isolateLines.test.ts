import { isolateLines } from '../../src/ui/direction';

it('isolates each line, because an isolate ends at a line break', () => {
  expect(isolateLines('RV\n51.5, -0.12')).toBe('\u2068RV\u2069\n\u206851.5, -0.12\u2069');
});
