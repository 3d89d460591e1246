/** Stops waiting after this long. The work itself goes on. */
export function waitAtMost(milliseconds: number, work: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, milliseconds);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
