/** Awaits a secondary operation, whose failure must not stop its caller. */
export async function logFailure(
  operationName: string,
  operation: Promise<unknown>,
): Promise<void> {
  try {
    await operation;
  } catch (error) {
    console.warn(`${operationName} failed`, error);
  }
}
