import createTestApp from '../../../__tests__/support/createTestApp';
import {selectCompanionName} from './companionSelectors';
import {saveCompanionName} from './companionThunks';

test('stores a name of 20 characters that includes emoji', async () => {
  const app = await createTestApp();
  const name = 'Sir Reginald Fox 🦊👩‍🚀🇫🇷';

  await app.dispatch(saveCompanionName(name));

  expect(app.select(selectCompanionName)).toBe(name);
});

test.each([
  ['   ', 'companionNameRequired'],
  ['x'.repeat(21), 'companionNameTooLong'],
])('refuses the name %j with %s', async (name, expectedCode) => {
  const app = await createTestApp();

  await expect(app.dispatch(saveCompanionName(name))).rejects.toHaveProperty(
    'code',
    expectedCode,
  );
});
