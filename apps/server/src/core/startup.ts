/** Something that the operator must fix, and that one line explains better than a stack trace. */
export class SetupError extends Error {}

export async function runProgram(program: () => Promise<void>): Promise<void> {
  try {
    await program();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

/** Node reports a refused connection to a name with two addresses with an empty message. */
export function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}
