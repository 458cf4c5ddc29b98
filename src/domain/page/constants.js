/** Marks the missing word in a cloze sentence. */
export const BLANK = '_____';

const CHOICE_COUNT = 4;
export const DISTRACTOR_COUNT = CHOICE_COUNT - 1;

export const MIN_CHARACTER_COUNT = 400;
// A dense two-page spread has about 9,000 characters.
export const MAX_CHARACTER_COUNT = 20000;
