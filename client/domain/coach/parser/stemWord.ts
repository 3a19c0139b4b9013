import { stem } from 'porter2';

import { BASE_FORMS } from './vocabulary/wordForms';

/** `word` must be lowercase. Irregular inflections share the stem of their base form. */
export function stemWord(word: string): string {
  return stem(BASE_FORMS.get(word) ?? word);
}
