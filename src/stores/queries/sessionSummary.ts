import { summarizeSession, type SessionSummary } from '../../domain/workout/results/sessionSummary';
import type { WorkoutSession } from '../../domain/workout/types';
import type { Storage } from '../../services/storage/Storage';

/** `pendingSession` is a newer version of the session whose write has not yet succeeded. */
export async function loadSessionSummary(
  storage: Storage,
  sessionId: string,
  pendingSession?: WorkoutSession,
): Promise<SessionSummary | null> {
  const session = pendingSession ?? (await storage.sessions.getSession(sessionId));
  return session && summarizeSession(session, await storage.tracks.listPoints(sessionId));
}
