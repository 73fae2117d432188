/** Runs a command's entry point. On failure, prints the error message and exits with status 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    // Node reports a refused connection to a host name as an AggregateError with no message.
    console.error(error.message || error);
    process.exit(1);
  });
}
