/** A failure that its message explains to a maintainer, so that no stack trace is needed. */
export class CorpusError extends Error {}
