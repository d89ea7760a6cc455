export interface DataProblem {
  filePath: string;
  /** Starts at 1. */
  recordNumber?: number;
  field?: string;
  reason: string;
}

function formatProblem({ filePath, recordNumber, field, reason }: DataProblem): string {
  const location = [filePath, recordNumber && `record ${recordNumber}`, field && `field ${field}`];
  return `${location.filter(Boolean).join(', ')}: ${reason}`;
}

/** The message has one line per problem. */
export class InvalidDataError extends Error {
  constructor(readonly problems: DataProblem[]) {
    super(problems.map(formatProblem).join('\n'));
  }
}

/** Runs `readPath`, and reports whatever it throws as a problem of `filePath`. */
export function readDataPath<Content>(
  filePath: string,
  readPath: (filePath: string) => Content,
): Content {
  try {
    return readPath(filePath);
  } catch (error) {
    throw new InvalidDataError([{ filePath, reason: (error as Error).message }]);
  }
}
