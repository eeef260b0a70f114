import { useEffect, useEffectEvent, useState } from 'react';

import type { Address, LatLon } from '@core/model';
import { port } from '@shared/ports';

const TYPING_PAUSE_MS = 300;

interface Answer {
  query: string;
  attempt: number;
  addresses: Address[];
  error?: unknown;
}

interface AddressMatches {
  /** While a search runs, those of the one before, so that the list does not flicker. */
  addresses: Address[];
  error?: unknown;
  isLoading: boolean;
  retry: () => void;
}

/** Searches once typing pauses. An empty query searches nothing. */
export function useAddressMatches(query: string, near?: LatLon | null): AddressMatches {
  const [answer, setAnswer] = useState<Answer | null>(null);
  const [attempt, setAttempt] = useState(0);
  if (!query && answer) setAnswer(null);

  // A moving rider must not restart the search with each fix.
  const search = useEffectEvent((signal: AbortSignal) =>
    port('geocoder').search(query, { near: near ?? undefined, signal }),
  );

  useEffect(() => {
    if (!query) return undefined;
    const request = new AbortController();
    const settle = (addresses: Address[], error?: unknown): void => {
      if (!request.signal.aborted) setAnswer({ query, attempt, addresses, error });
    };
    const pause = setTimeout(
      () => search(request.signal).then(settle, (error: unknown) => settle([], error)),
      TYPING_PAUSE_MS,
    );
    return () => {
      clearTimeout(pause);
      request.abort();
    };
  }, [query, attempt]);

  return {
    addresses: answer?.addresses ?? [],
    error: answer?.error,
    isLoading: query !== '' && (answer?.query !== query || answer.attempt !== attempt),
    retry: () => setAttempt(attempt + 1),
  };
}
