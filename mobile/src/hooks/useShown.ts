import { useState } from 'react';
import type { ApiError } from '../api/ApiError';

/**
 * What a sheet opened with. It follows the record only once a save has been refused as out
 * of date, so nothing changes under the finger, and a retry repeats the very same request.
 */
export function useShown<T>(current: T, error: ApiError | null) {
  const [shown, setShown] = useState(current);
  if (error?.status === 409 && shown !== current) setShown(current);
  return shown;
}
