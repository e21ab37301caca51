import { useTranslation } from 'react-i18next';

import type { NumberRule } from '../../lib/deadReckoning/legForm';

/** Returns a function that words the error for a number that breaks its rule. */
export function useRuleMessage(): (rule: NumberRule) => string {
  const { t } = useTranslation('deadReckoning');
  return ({ minimum, maximum, isWhole }) => t(isWhole ? 'invalidWhole' : 'invalid', { minimum, maximum });
}
