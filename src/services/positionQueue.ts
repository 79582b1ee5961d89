import type { PositionReport } from '@/types/api.generated';

import { isRejection } from './apiError';
import { saveUserValue, type ServiceContext } from './context';
import { getUserKey } from './persistence';
import { updateTripRecord } from './tripRecord';

export const POSITION_KEY_PREFIX = 'positions/';
// Recording a position rewrites one chunk, so its cost does not depend on the backlog.
const CHUNK_SIZE = 50;
const CHUNKS_PER_BATCH = 10;
// The track grows to MAX_TRACK_POINT_COUNT and is then sampled again from the chunks.
const SAMPLED_TRACK_POINT_COUNT = 300;
const MAX_TRACK_POINT_COUNT = 400;

/** Consecutive positions of one trip, oldest first. Only a trip's last chunk can be partial. */
export interface PositionChunk {
  sequence: number;
  tripId: string;
  positions: PositionReport[];
  /** The number of leading positions that need no upload. They are kept for the map. */
  sentCount: number;
}

export interface PositionQueue {
  setChunks(chunks: PositionChunk[]): void;
  /** `tripId` must be the open trip's. */
  enqueuePosition(tripId: string, position: PositionReport): Promise<void>;
  hasUnsentPositions(): boolean;
  /** Uploads batches, newest first, until none is left. Rejects at a retryable failure. */
  uploadPositions(signal: AbortSignal): Promise<void>;
  /** Deletes the uploaded chunks of every trip but the open one. */
  pruneChunks(): Promise<void>;
}

const getChunkName = (chunk: PositionChunk): string => `${POSITION_KEY_PREFIX}${chunk.sequence}`;
const countUnsent = (chunk: PositionChunk): number => chunk.positions.length - chunk.sentCount;

/** Evenly spaced positions of one trip's chunks, ending with the newest. */
function sampleTrack(chunks: PositionChunk[]): PositionReport[] {
  const positionCount = chunks.reduce((count, chunk) => count + chunk.positions.length, 0);
  const stride = Math.ceil(positionCount / SAMPLED_TRACK_POINT_COUNT);
  const track: PositionReport[] = [];
  for (let index = positionCount - 1; index >= 0; index -= stride) {
    const position = chunks[Math.floor(index / CHUNK_SIZE)]?.positions[index % CHUNK_SIZE];
    if (position) track.push(position);
  }
  return track.reverse();
}

export function createPositionQueue(context: ServiceContext): PositionQueue {
  const { endpoints, persistence, stores } = context;
  let chunks: PositionChunk[] = [];
  const getOpenTripId = (): string | undefined => stores.tripRecord.getState().openTrip?.id;

  function publishTrack(): void {
    const openTripId = getOpenTripId();
    const tripChunks = chunks.filter((chunk) => chunk.tripId === openTripId);
    const track = sampleTrack(tripChunks);
    stores.tracking.setState({
      track,
      lastRecordedPosition: track.at(-1) ?? null,
      unsentCount: tripChunks.reduce((count, chunk) => count + countUnsent(chunk), 0),
    });
  }

  function appendToTrack(position: PositionReport): void {
    const { track, unsentCount } = stores.tracking.getState();
    if (track.length >= MAX_TRACK_POINT_COUNT) return publishTrack();
    stores.tracking.setState({
      track: track.concat(position),
      lastRecordedPosition: position,
      unsentCount: unsentCount + 1,
    });
  }

  async function pruneChunks(): Promise<void> {
    const { user } = stores.session.getState();
    if (!user) return;
    const openTripId = getOpenTripId();
    const obsolete = chunks.filter((chunk) => chunk.tripId !== openTripId && !countUnsent(chunk));
    chunks = chunks.filter((chunk) => !obsolete.includes(chunk));
    publishTrack();
    await persistence.remove(obsolete.map((chunk) => getUserKey(user.id, getChunkName(chunk))));
  }

  async function uploadBatch(tripId: string, signal: AbortSignal): Promise<void> {
    const batch = chunks
      .filter((chunk) => chunk.tripId === tripId && countUnsent(chunk) > 0)
      .slice(-CHUNKS_PER_BATCH)
      .map((chunk) => ({ chunk, positions: chunk.positions.slice(chunk.sentCount) }));
    try {
      const positions = batch.flatMap((part) => part.positions).reverse();
      const { last_position } = await endpoints.trips.uploadPositions(tripId, positions, signal);
      const { snapshot } = stores.tripRecord.getState();
      if (snapshot?.id === tripId) {
        void updateTripRecord(context, { snapshot: { ...snapshot, last_position } });
      }
    } catch (error) {
      // The server drops invalid positions singly. It rejects a batch only if the trip is gone.
      if (!isRejection(error)) throw error;
    }
    const writes = batch.map(({ chunk, positions }) => {
      chunk.sentCount += positions.length;
      return saveUserValue(context, getChunkName(chunk), chunk);
    });
    await Promise.all([...writes, pruneChunks()]);
  }

  const getNewestUnsentChunk = (): PositionChunk | undefined => chunks.findLast(countUnsent);

  return {
    setChunks(storedChunks) {
      chunks = [...storedChunks].sort((first, second) => first.sequence - second.sequence);
      publishTrack();
    },
    enqueuePosition(tripId, position) {
      let chunk = chunks.findLast((candidate) => candidate.tripId === tripId);
      if (!chunk || chunk.positions.length >= CHUNK_SIZE) {
        const sequence = (chunks.at(-1)?.sequence ?? 0) + 1;
        chunk = { sequence, tripId, positions: [], sentCount: 0 };
        chunks.push(chunk);
      }
      chunk.positions.push(position);
      appendToTrack(position);
      return saveUserValue(context, getChunkName(chunk), chunk);
    },
    hasUnsentPositions: () => getNewestUnsentChunk() !== undefined,
    async uploadPositions(signal) {
      for (let chunk = getNewestUnsentChunk(); chunk; chunk = getNewestUnsentChunk()) {
        await uploadBatch(chunk.tripId, signal);
      }
    },
    pruneChunks,
  };
}
