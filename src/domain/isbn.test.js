import {findIsbn, parseIsbn} from './isbn';

const ISBN = '9780141439518';

describe('parseIsbn', () => {
  test.each([
    '9780141439518',
    '978-0-14-143951-8',
    '978–0—14‑143951−8',
    ' 9 780141 439518 ',
    'ISBN 978-0-14-143951-8',
    'isbn9780141439518',
    'ISBN-13: 978-0141439518',
    'ISBN-13 \u200F : \u200E 978-0141439518',
    '９７８０１４１４３９５１８',
    '0141439513',
    'ISBN-10: 0-14-143951-3.',
  ])('converts %j to 13 digits', text => {
    expect(parseIsbn(text)).toEqual({isbn: ISBN});
  });

  test('accepts a lower-case x as the check digit', () => {
    expect(parseIsbn('0-8044-2957-x')).toEqual({isbn: '9780804429573'});
  });

  test('accepts the 979 prefix', () => {
    expect(parseIsbn('979-10-90636-07-1')).toEqual({isbn: '9791090636071'});
  });

  test('keeps the leading 13 of an ISBN-10 that follows the label', () => {
    expect(parseIsbn('ISBN 1338099132')).toEqual({isbn: '9781338099133'});
  });

  test.each(['9780141439519', '0141439514', 'ISBN 0-14-143951-X'])(
    'reports the wrong check digit of %j',
    text => {
      expect(parseIsbn(text)).toEqual({errorCode: 'wrongCheckDigit'});
    },
  );

  test.each([
    'ISBN 014',
    '97801',
    '978-0-14-1439',
    '97801414395188',
    '5012345678900',
  ])('reports the wrong format of %j', text => {
    expect(parseIsbn(text)).toEqual({errorCode: 'wrongFormat'});
  });

  test.each(['', '1984', '11-22-63', 'X', 'Catch-22', 'ISBN: A History'])(
    'does not take %j for an ISBN',
    text => {
      expect(parseIsbn(text)).toBeNull();
    },
  );
});

describe('findIsbn', () => {
  test.each([
    'Fiction\nISBN 978-0-14-143951-8\n$9.99',
    '9 780141 439518 51299',
    'lSBN 978-O-l4-14395I-8',
    'ISBN 0-14-143951-3\nPrinted in 2003',
    'ISBN-10: 0141439513',
    'ISBN 978-0-14-143951-3\n9 780141 439518',
  ])('finds the ISBN in %j', text => {
    expect(findIsbn(text)).toBe(ISBN);
  });

  test.each(['', 'Call 0141439513', 'ISBN 978-0-14-143951-9'])(
    'finds none in %j',
    text => {
      expect(findIsbn(text)).toBeNull();
    },
  );

  test('does not take the start of a misread ISBN-13 for an ISBN-10', () => {
    expect(findIsbn('ISBN 978 0 14 1448 51 8')).toBeNull();
  });
});
