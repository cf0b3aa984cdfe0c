/** An expected failure, printed without a stack trace. */
export class ScriptError extends Error {}

/** Runs a script's `main` and exits with the code that it returns, or 1 if it rejects. */
export function runScript(main: () => Promise<number | void>): void {
  main().then(
    exitCode => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error instanceof ScriptError ? error.message : error);
      process.exit(1);
    },
  );
}
