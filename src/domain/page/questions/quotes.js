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

/** Adds the quotation marks that a sentence cut out of a dialogue lacks. */
export const balanceQuotes = text => {
  const openMarks = [];
  let prefix = '';
  for (const match of text.matchAll(QUOTATION_MARK_PATTERN)) {
    const [mark] = match;
    if (isOpeningMark(match)) {
      openMarks.unshift(mark);
    } else if (openMarks.length > 0) {
      openMarks.shift();
    } else {
      prefix = (OPENING_MARKS[mark] ?? mark) + prefix;
    }
  }
  const suffix = openMarks.map(mark => CLOSING_MARKS[mark] ?? mark).join('');
  return prefix + text + suffix;
};
