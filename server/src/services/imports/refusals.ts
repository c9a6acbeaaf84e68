import { inEnglish, type Phrase } from '@waste/core';
import { ApiError } from '../../errors';

/** Refuses the file as a whole. */
export function badFile(words: string | Phrase): ApiError {
  return new ApiError(422, 'invalid', words, {
    fields: { file: typeof words === 'string' ? words : inEnglish(words) },
  });
}

export const bigFile = (words: string) => new ApiError(413, 'too_large', words);
export const tooManyRows = () => bigFile('The file has more than 20,000 rows. Split it into smaller files');
