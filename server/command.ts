/** Runs an entry point. Its files are private to the user, and a failure is a message and exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  process.umask(0o077);
  command().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

/** Puts what the operator should look at in front of any failure. */
export async function blaming<T>(culprit: string, action: () => T | Promise<T>): Promise<T> {
  try {
    return await action();
  } catch (cause) {
    throw new Error(`${culprit}: ${(cause as Error).message}.`, { cause });
  }
}
