/** Runs an entry point. A failure is told in a sentence rather than a stack. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
