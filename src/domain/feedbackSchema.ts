import { z } from 'zod/v3';

const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;
export const FEEDBACK_CATEGORIES = ['opinion', 'bug'] as const;

export type MessageError = 'tooShort' | 'tooLong' | 'unsupportedCharacter';

const ERROR_DESCRIPTIONS: Record<MessageError, string> = {
  tooShort: `must have at least ${MIN_MESSAGE_LENGTH} code points after trimming`,
  tooLong: `must have at most ${MAX_MESSAGE_LENGTH} code points after trimming`,
  unsupportedCharacter: 'must not contain NUL or an unpaired surrogate',
};

/** PostgreSQL's text type rejects NUL, and UTF-8 cannot encode an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

/** Returns the number of code points in `message` after trimming. */
export function measureMessage(message: string): number {
  const text = message.trim();
  const surrogatePairCount = text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0;
  return text.length - surrogatePairCount;
}

export function findMessageError(message: string): MessageError | null {
  const length = measureMessage(message);
  if (length < MIN_MESSAGE_LENGTH) {
    return 'tooShort';
  }
  if (length > MAX_MESSAGE_LENGTH) {
    return 'tooLong';
  }
  return isStorableText(message) ? null : 'unsupportedCharacter';
}

const messageSchema = z
  .string()
  .trim()
  .superRefine((message, context) => {
    const error = findMessageError(message);
    if (error !== null) {
      context.addIssue({ code: 'custom', message: ERROR_DESCRIPTIONS[error] });
    }
  });

/** Built once, because zod's `datetime` check builds this expression for each value. */
const TIMESTAMP_PATTERN = z.datetimeRegex({ offset: true });

/** The body of `POST /feedback`. `appVersion` is empty when the user leaves it out. */
export const feedbackSchema = z.strictObject({
  id: z.string().min(1).max(128).refine(isStorableText, ERROR_DESCRIPTIONS.unsupportedCharacter),
  category: z.enum(FEEDBACK_CATEGORIES),
  message: messageSchema,
  appVersion: z.string().max(64).refine(isStorableText, ERROR_DESCRIPTIONS.unsupportedCharacter),
  createdAt: z.string().regex(TIMESTAMP_PATTERN, 'must be an ISO 8601 time with Z or an offset'),
});

export type Feedback = z.infer<typeof feedbackSchema>;
