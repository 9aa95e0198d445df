/** An error whose message is written for the rider. */
export class PlainError extends Error {
  constructor(
    message: string,
    public cause?: unknown,
  ) {
    super(message);
  }
}

export const plainMessage = (error: unknown): string =>
  error instanceof PlainError
    ? error.message
    : 'Something went wrong. Please try again.';
