import { feedbackSchema, findMessageError } from './feedbackSchema';

const FEEDBACK = {
  id: 'a1',
  category: 'bug',
  message: 'The ring is stuck.',
  appVersion: '1.0.0',
  createdAt: '2027-03-10T11:00:00.000Z',
};

test.each([
  ['9 letters', 'tooShort', 'a'.repeat(9)],
  ['9 letters between spaces', 'tooShort', ` ${'a'.repeat(9)}\n`],
  ['9 emoji', 'tooShort', '🐢'.repeat(9)],
  ['10 letters', null, 'a'.repeat(10)],
  ['2,000 emoji', null, '🐢'.repeat(2000)],
  ['2,001 letters', 'tooLong', 'a'.repeat(2001)],
  ['NUL', 'unsupportedCharacter', 'The ring\0 is stuck.'],
  ['a lone high surrogate', 'unsupportedCharacter', 'The ring \ud83d is stuck.'],
  ['a lone low surrogate', 'unsupportedCharacter', 'The ring \udc22 is stuck.'],
])('the error for %s is %s', (_name, expected, message) => {
  expect(findMessageError(message)).toBe(expected);
});

test('trims the message', () => {
  expect(feedbackSchema.parse({ ...FEEDBACK, message: ' The ring is stuck.\n' })).toEqual(FEEDBACK);
});

test('accepts an empty app version', () => {
  expect(feedbackSchema.safeParse({ ...FEEDBACK, appVersion: '' }).success).toBe(true);
});

test.each([
  ['id', ''],
  ['category', 'praise'],
  ['message', 'Short'],
  ['appVersion', 1],
  ['createdAt', '2027-03-10'],
])('names %s when it is %j', (field, value) => {
  expect(feedbackSchema.safeParse({ ...FEEDBACK, [field]: value }).error.issues).toMatchObject([
    { path: [field] },
  ]);
});

test('rejects any other field', () => {
  expect(feedbackSchema.safeParse({ ...FEEDBACK, steps: 4000 }).success).toBe(false);
});
