import { DEFAULT_PREFERENCES, type Preferences } from '@/stores/preferenceStore';
import { EMPTY_TRIP_RECORD, IDLE_SYNC_STATE } from '@/stores/tripStore';
import type { TripRecord } from '@/types/trip';

import type { ServiceContext } from './context';
import { getUserKey } from './persistence';
import { POSITION_KEY_PREFIX, type PositionChunk, type PositionQueue } from './positionQueue';
import { PREFERENCES_KEY } from './preferences.service';
import type { QueryCache } from './queryCache';
import { TRIP_RECORD_KEY } from './tripRecord';

/** Everything that this phone stores under one user's id. */
export interface UserData {
  load(userId: string): Promise<void>;
  /** Empties the stores and the query cache. The queues stay in storage for the next sign-in. */
  unload(): Promise<void>;
  erase(userId: string): Promise<void>;
}

export function createUserData(
  { adapters, persistence, stores }: ServiceContext,
  positions: PositionQueue,
  queryCache: QueryCache,
): UserData {
  return {
    async load(userId) {
      const [record, preferences, chunks] = await Promise.all([
        persistence.read<TripRecord>(getUserKey(userId, TRIP_RECORD_KEY)),
        persistence.read<Preferences>(getUserKey(userId, PREFERENCES_KEY)),
        persistence.readAll<PositionChunk>(getUserKey(userId, POSITION_KEY_PREFIX)),
      ]);
      await queryCache.load(userId);
      stores.preferences.setState({ ...DEFAULT_PREFERENCES, ...preferences });
      stores.tripRecord.setState(record ?? EMPTY_TRIP_RECORD);
      positions.setChunks(chunks);
    },
    unload() {
      stores.preferences.setState(DEFAULT_PREFERENCES);
      stores.tripRecord.setState(EMPTY_TRIP_RECORD);
      stores.sync.setState(IDLE_SYNC_STATE);
      positions.setChunks([]);
      return queryCache.clear();
    },
    async erase(userId) {
      await Promise.all([
        adapters.camera.deleteAllPhotos(),
        persistence.removeAll(getUserKey(userId, '')),
      ]);
    },
  };
}
