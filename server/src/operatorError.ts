/** A failure that whoever runs the command can mend; shown without a stack trace. */
export class OperatorError extends Error {}
