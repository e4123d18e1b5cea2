/**
 * - `notEntitled`: the receipt has no active subscription (HTTP 403).
 * - `limitReached`: the subscription has reached the server's daily limit.
 * - `unavailable`: no network, a timeout, or a failure of the server, the store or the model.
 */
export type AssistantErrorCode = 'notEntitled' | 'limitReached' | 'unavailable';

export class AssistantError extends Error {
  readonly code: AssistantErrorCode;

  constructor(code: AssistantErrorCode, options?: ErrorOptions) {
    super(`Assistant request failed with code ${code}`, options);
    this.name = 'AssistantError';
    this.code = code;
  }
}
