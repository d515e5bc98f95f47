/** An action that the rules refuse. Its message is written for the user. */
export class RuleError extends Error {
  /** The form field that the message belongs under, if any. */
  readonly field?: string;

  constructor(message: string, field?: string) {
    super(message);
    this.name = 'RuleError';
    this.field = field;
  }
}
