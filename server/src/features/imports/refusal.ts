import { OperatorError } from '../../operatorError';

export interface LineProblem {
  line: number;
  message: string;
}

/** The file was not imported, and nothing has changed. */
export class ImportRefused extends OperatorError {}

export function refuseLines(problems: LineProblem[]): void {
  if (problems.length > 0) {
    const lines = problems
      .toSorted((a, b) => a.line - b.line)
      .map(({ line, message }) => `Line ${line}: ${message}`);
    throw new ImportRefused(
      [...lines, 'Nothing was imported. Fix these lines and try again.'].join(
        '\n',
      ),
    );
  }
}
