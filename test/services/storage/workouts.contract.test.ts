import { createSessionFixture, createWorkoutFixture } from '../../fixtures/workouts';
import { describeStorageContract } from '../../support/storageRecords';

const BUILT_IN_WORKOUT = createWorkoutFixture({ id: 'built-in', builtIn: true });

describeStorageContract((createStorage) => {
  it('returns the latest saved version of a custom workout', async () => {
    const editedWorkout = createWorkoutFixture({ name: 'Edited' });
    const storage = await createStorage({ workouts: [createWorkoutFixture(), editedWorkout] });

    expect(await storage.workouts.getWorkout('workout-1')).toEqual(editedWorkout);
  });

  it('lists built-in workouts in seeded order, then custom workouts newest first', async () => {
    const storage = await createStorage({
      workouts: [
        createWorkoutFixture({ id: 'older', createdAt: 1 }),
        createWorkoutFixture({ id: 'newer', createdAt: 2 }),
      ],
    });

    await storage.workouts.replaceBuiltInWorkouts(
      ['b', 'c', 'a'].map((id) => ({ ...BUILT_IN_WORKOUT, id })),
    );

    const workouts = await storage.workouts.listWorkouts();
    expect(workouts.map(({ id }) => id)).toEqual(['b', 'c', 'a', 'newer', 'older']);
  });

  it('counts only custom workouts', async () => {
    const storage = await createStorage({ workouts: [createWorkoutFixture()] });
    await storage.workouts.replaceBuiltInWorkouts([BUILT_IN_WORKOUT]);

    expect(await storage.workouts.countCustomWorkouts()).toBe(1);
  });

  it('replaces the built-in workouts when their content changes', async () => {
    const storage = await createStorage();
    await storage.workouts.replaceBuiltInWorkouts([
      BUILT_IN_WORKOUT,
      { ...BUILT_IN_WORKOUT, id: 'removed' },
    ]);

    await storage.workouts.replaceBuiltInWorkouts([{ ...BUILT_IN_WORKOUT, name: 'Renamed' }]);

    expect(await storage.workouts.listWorkouts()).toEqual([
      { ...BUILT_IN_WORKOUT, name: 'Renamed' },
    ]);
  });

  it('rejects saving over a built-in workout', async () => {
    const { workouts } = await createStorage();
    await workouts.replaceBuiltInWorkouts([BUILT_IN_WORKOUT]);

    await expect(workouts.saveWorkout(createWorkoutFixture({ id: 'built-in' }))).rejects.toThrow(
      'read-only',
    );
  });

  it('rejects deleting a built-in workout', async () => {
    const { workouts } = await createStorage();
    await workouts.replaceBuiltInWorkouts([BUILT_IN_WORKOUT]);

    await expect(workouts.deleteWorkout('built-in')).rejects.toThrow('read-only');
  });

  it('stores a saved workout as custom even if builtIn is true', async () => {
    const storage = await createStorage({ workouts: [BUILT_IN_WORKOUT] });

    expect(await storage.workouts.getWorkout('built-in')).toMatchObject({ builtIn: false });
  });

  it('deletes a custom workout and keeps its sessions', async () => {
    const storage = await createStorage({
      workouts: [createWorkoutFixture()],
      sessions: [createSessionFixture()],
    });

    await storage.workouts.deleteWorkout('workout-1');

    expect(await storage.workouts.getWorkout('workout-1')).toBeNull();
    expect(await storage.sessions.getSession('session-1')).toEqual(createSessionFixture());
  });

  it('counts a session that was saved twice once', async () => {
    const storage = await createStorage({
      sessions: [createSessionFixture({ status: 'running' }), createSessionFixture()],
    });

    expect(await storage.sessions.countSessions()).toBe(1);
  });

  it('paginates sessions newest first', async () => {
    const sessions = [1, 2, 3, 4].map((startedAt) =>
      createSessionFixture({ id: `session-${startedAt}`, startedAt }),
    );
    const storage = await createStorage({ sessions });

    const page = await storage.sessions.listSessions({ before: sessions[3], limit: 2 });

    expect(page.map(({ id }) => id)).toEqual(['session-3', 'session-2']);
  });
});
