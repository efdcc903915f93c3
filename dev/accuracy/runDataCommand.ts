/** Passes the command-line arguments to `command`, and reports a failure with `usage`. */
export function runDataCommand(
  usage: string,
  command: (dataDirectory: string, ...otherArguments: string[]) => void,
): void {
  const [dataDirectory, ...otherArguments] = process.argv.slice(2);
  try {
    if (dataDirectory === undefined) throw new RangeError('DATA_DIRECTORY is required');
    command(dataDirectory, ...otherArguments);
  } catch (error) {
    console.error(`${String(error)}\nusage: ${usage}`);
    process.exitCode = 1;
  }
}
