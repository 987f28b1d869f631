/** An expected failure. `message` is for developers; `userMessage` is for display. */
export class AppError<Code extends string = string> extends Error {
  readonly code: Code;
  readonly userMessage: string;

  constructor(code: Code, message: string, userMessage: string) {
    super(message);
    this.code = code;
    this.userMessage = userMessage;
  }
}

const SERVICE_USER_MESSAGES = {
  timeout: 'The source took too long to answer.',
  unavailable: 'Source unavailable',
  quota_exceeded: 'Download limit reached at this source; try another.',
  file_too_large: 'This file is over the 5 MB limit, so it wasn’t saved.',
  not_connected: 'Add an address under Settings → Connections first.',
};

export type ServiceErrorCode = keyof typeof SERVICE_USER_MESSAGES;

/** A failed call to a remote service. `message` must not contain an address. */
export class ServiceError extends AppError<ServiceErrorCode> {
  constructor(code: ServiceErrorCode, message: string) {
    super(code, message, SERVICE_USER_MESSAGES[code]);
  }
}

export class StorageError extends AppError<'write_failed'> {
  constructor(target: string, cause: unknown) {
    super(
      'write_failed',
      `Write to "${target}" failed: ${String(cause)}`,
      'Couldn’t save the change. Free up some storage and try again.',
    );
  }
}

/** Handles the failure of a step whose result the viewer does not depend on. */
export function logNonFatalError(error: unknown): void {
  console.warn(error);
}

/** Returns the display text of an AppError, or `fallbackMessage` for any other error. */
export function getUserMessage(
  error: unknown,
  fallbackMessage = 'Something went wrong. Please try again.',
): string {
  return error instanceof AppError ? error.userMessage : fallbackMessage;
}
