import {useRef} from 'react';
import {hasErrorCode} from '../api/ApiError';

/** `saveRecord` must create the record without `updatedAt`, and update it with one. */
type RetryableCreate = <Saved extends {updatedAt: string}>(
  saveRecord: (updatedAt?: string) => Promise<Saved>,
) => Promise<Saved>;

/**
 * The server answers a repeated create with the record that it already stored. So after an attempt
 * with an unknown outcome, a create is followed by an update, which saves any later correction.
 */
export function useRetryableCreate(): RetryableCreate {
  const hasUnknownOutcome = useRef(false);

  return async saveRecord => {
    try {
      const created = await saveRecord();
      const saved = hasUnknownOutcome.current ? await saveRecord(created.updatedAt) : created;
      hasUnknownOutcome.current = false;
      return saved;
    } catch (error) {
      if (hasErrorCode(error, 'offline') || hasErrorCode(error, 'internal_error')) {
        hasUnknownOutcome.current = true;
      }
      throw error;
    }
  };
}
