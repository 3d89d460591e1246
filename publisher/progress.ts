/** Reports on standard error: one line redrawn on a terminal, and a line for each quarter in a log. */
export function progressReporter(label: string): (done: number, total: number) => void {
  let quartersShown = -1;
  return (done, total) => {
    const line = `${label}: ${done} of ${total}`;
    const quarters = Math.floor((done / total) * 4);
    if (process.stderr.isTTY) process.stderr.write(`\r${line}${done === total ? "\n" : ""}`);
    else if (quarters > quartersShown) process.stderr.write(`${line}\n`);
    quartersShown = quarters;
  };
}
