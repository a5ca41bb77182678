const SHUTDOWN_TIMEOUT_MS = 25_000;

function describeError(error: unknown): string {
  // Node reports a host that refuses connections on each of its addresses without a message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. A failure prints its message, without a stack trace, and exits with status 1. */
export function runEntryPoint(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    // Exiting before the write completes would truncate a long message on a pipe.
    process.stderr.write(`${describeError(error)}\n`, () => process.exit(1));
  });
}

export function stopOnShutdownSignal(stopServer: () => Promise<void>): void {
  let isStopping = false;

  // npm forwards a signal that the terminal has already delivered, so each one can arrive twice.
  function handleSignal(): void {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    runEntryPoint(async () => {
      await stopServer();
      process.exit(0);
    });
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
