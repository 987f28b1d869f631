import {SOURCE_IDS} from '../types/subtitle';

export const CONNECTION_IDS = ['titles', ...SOURCE_IDS, 'models'] as const;
export type ConnectionId = (typeof CONNECTION_IDS)[number];

export interface VerifiedConnection {
  /** Normalised base address. May contain a personal key, so it is never displayed. */
  address: string;
  /** The only part of `address` that is displayed. */
  host: string;
}

/** Contacts the entered `address`, with its own timeout. Rejects with an AppError that names the cause. */
export type VerifyConnection = (
  id: ConnectionId,
  address: string,
  signal?: AbortSignal,
) => Promise<VerifiedConnection>;

/** Returns the currently saved address of a connection. */
export type GetAddress = (id: ConnectionId) => string | undefined;
