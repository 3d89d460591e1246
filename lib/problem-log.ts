const KEPT_LINES = 50;
const lines: string[] = [];

/** Keeps the latest failures in memory, for the learner to copy from the error screen. */
export function recordProblem(problem: unknown): void {
  const detail = problem instanceof Error ? `${problem.message}\n${problem.stack ?? ""}` : String(problem);
  lines.push(`${new Date().toISOString()} ${detail}`);
  if (lines.length > KEPT_LINES) lines.shift();
}

export const problemLog = (): string => lines.join("\n");
