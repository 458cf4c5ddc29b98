/** Marks the missing word in a cloze sentence. */
export const BLANK = '_____';

export const CHOICE_COUNT = 4;
export const QUESTION_COUNT = 2;

export const MIN_CHARACTER_COUNT = 400;
// A dense two-page spread has about 10,000 characters.
export const MAX_CHARACTER_COUNT = 30000;
