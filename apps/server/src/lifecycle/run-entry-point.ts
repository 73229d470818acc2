import { ConfigurationError } from '../configuration';

/** Runs `main`, and exits with status 1 if it fails. A `ConfigurationError` prints no stack. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}
