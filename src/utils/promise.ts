/** Resolves when `operation` settles, even if it rejects. */
export async function ignoreRejection(operation: Promise<unknown> | undefined): Promise<void> {
  await Promise.allSettled([operation]);
}
