/** Receives a fraction from 0 to 1. The operation awaits it, and aborts if it rejects. */
export type ProgressListener = (fraction: number) => Promise<void> | void;
