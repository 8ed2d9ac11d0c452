/** Runs a command line tool, and turns a failure into its message and a failing exit code. */
export async function runCommand(main: () => unknown) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
