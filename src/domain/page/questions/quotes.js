const CLOSING_MARKS = {'“': '”', '„': '“', '«': '»', '»': '«', '‘': '’'};
const OPENING_MARKS = {'”': '“', '“': '„', '»': '«', '«': '»', '’': '‘'};

// A single mark closes a quotation only after punctuation. Elsewhere it is an
// apostrophe.
const QUOTATION_MARK_PATTERN = /["“”„«»]|(?<![a-z])‘|(?<=[,.!?…])’/gi;

const isOpeningMark = ({0: mark, index, input}) => {
  const followsSpace = index === 0 || /[ (—…]/.test(input[index - 1]);
  const precedesText = /[^ ,.;]/.test(input.charAt(index + 1));
  return followsSpace && (precedesText || mark === '«');
};

const findUnmatchedMarks = text => {
  const openingMarks = [];
  const closingMarks = [];
  for (const match of text.matchAll(QUOTATION_MARK_PATTERN)) {
    if (isOpeningMark(match)) {
      openingMarks.unshift(match[0]);
    } else if (openingMarks.length > 0) {
      openingMarks.shift();
    } else {
      closingMarks.unshift(match[0]);
    }
  }
  return {openingMarks, closingMarks};
};

/**
 * Adds the quotation marks that a sentence cut out of a dialogue lacks. A lone
 * mark at either end is removed instead, because it may be recognition noise.
 */
export const balanceQuotes = text => {
  const unquotedText = text.replace(/^["“„«»‘] ?| ?["”“»«’]$/, '');
  if (!unquotedText.match(QUOTATION_MARK_PATTERN)) {
    return unquotedText;
  }
  const {openingMarks, closingMarks} = findUnmatchedMarks(text);
  return [
    ...closingMarks.map(mark => OPENING_MARKS[mark] ?? mark),
    text,
    ...openingMarks.map(mark => CLOSING_MARKS[mark] ?? mark),
  ].join('');
};
