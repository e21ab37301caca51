import type { DatePickerService } from '../../src/services/datePicker';

/** A dialog in which the user picks `pickedDate`; null dismisses it. */
export function createFakeDatePicker({ pickedDate = null }: { pickedDate?: Date | null } = {}): DatePickerService {
  return { kind: 'dialog', pickDate: async () => pickedDate };
}
