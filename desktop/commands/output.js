// What commands print, and how a server command ends.

export const printJson = value =>
  process.stdout.write(`${JSON.stringify(value, null, 2)}\n`);

export const printProgress = line => process.stderr.write(`${line}\n`);

/** Prints the line that scripts wait for, and runs `close` on Ctrl-C or a service stop. */
export const serveUntilStopped = (readyLine, close) => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await close();
      process.exit();
    });
  }
  process.stdout.write(`${readyLine}\n`);
};
