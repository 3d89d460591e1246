/** A fault in what the publisher gave us, whose message is meant for them. */
export class PublishingError extends Error {}

/** Something to put right at one line of a source file. */
export interface Problem {
  line: number;
  message: string;
}
