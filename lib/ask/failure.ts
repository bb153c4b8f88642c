import type { Failure } from './conversation';

export function describeFailure(failure: Failure): string {
  switch (failure.kind) {
    case 'offline':
      return 'Not sent: there was no connection.';
    case 'unavailable':
      return 'Couldn’t get an answer right now';
    case 'refusal':
      return failure.text || 'The AI declined to answer that question.';
  }
}
