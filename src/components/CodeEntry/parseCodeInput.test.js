import parseCodeInput from './parseCodeInput';

test.each([
  '123456',
  ' 123 456\n',
  '1 2 3 4 5 6',
  '１２３４５６',
  'Your code: 123-456',
  '123456 is your code. It expires in 10 minutes.',
  'Valid for 10 minutes: 123 456',
])('reads the code from %j', text => {
  expect(parseCodeInput(text, '')).toBe('123456');
});

test('appends a typed digit', () => {
  expect(parseCodeInput('123', '12')).toBe('123');
});

test('ignores a typed letter', () => {
  expect(parseCodeInput('12a', '12')).toBe('12');
});

test('removes a deleted digit', () => {
  expect(parseCodeInput('12345', '123456')).toBe('12345');
});

test('replaces earlier digits with a pasted code', () => {
  expect(parseCodeInput('12654 321', '12')).toBe('654321');
});

test('starts again when a digit follows a complete code', () => {
  expect(parseCodeInput('1234567', '123456')).toBe('7');
});
