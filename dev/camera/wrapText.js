/**
 * Breaks `text` into lines at spaces. `fitsLine(line, lineIndex)` decides
 * whether a candidate line is narrow enough.
 */
export const wrapText = (text, fitsLine) => {
  const [firstWord, ...otherWords] = text.split(' ');
  const lines = [firstWord];
  for (const word of otherWords) {
    const lineIndex = lines.length - 1;
    const extendedLine = `${lines[lineIndex]} ${word}`;
    if (fitsLine(extendedLine, lineIndex)) {
      lines[lineIndex] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
};
