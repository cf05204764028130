import type { UserDataSession } from '../storage/userDataRepository';
import type { AppThunk } from './createStore';
import { finishLoad, startLoad } from './sightingsSlice';

/**
 * Runs `task` after the launch load and every earlier write. A load that failed is retried first; if it fails again,
 * `task` still runs, and its writes reject.
 */
export function runAfterLoad<Result>(task: (session: UserDataSession) => Promise<Result>): AppThunk<Promise<Result>> {
  return (dispatch, getState, { repository }) =>
    repository.runExclusive(async session => {
      if (getState().sightings.status !== 'ready') {
        dispatch(startLoad());
        dispatch(finishLoad(await session.load()));
      }
      return task(session);
    });
}

/** Loads the sightings and settings at launch, or retries a failed load. A storage fault never makes it reject. */
export function loadUserData(): AppThunk<Promise<void>> {
  return runAfterLoad(async () => {});
}
