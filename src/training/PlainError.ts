/** An error whose message is written for the rider. */
export class PlainError extends Error {
  constructor(
    message: string,
    public cause?: unknown,
  ) {
    super(message);
  }
}

/** The error itself if it has words for the rider, or else these words with it as the cause. */
export const asPlainError = (error: unknown, message: string): PlainError =>
  error instanceof PlainError ? error : new PlainError(message, error);

export const plainMessage = (error: unknown): string =>
  error instanceof PlainError
    ? error.message
    : 'Something went wrong. Please try again.';
