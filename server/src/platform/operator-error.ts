/** A failure that whoever runs the server can fix. The command line prints its message alone, with no stack. */
export class OperatorError extends Error {}
