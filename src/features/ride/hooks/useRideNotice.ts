import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { openLocationSettings, useWhereabouts } from '@features/location';
import { t } from '@shared/i18n';

import { currentSession } from '../services/currentRide.service';
import type { RideView } from '../services/rideRunner.types';
import { useRide } from '../store/rideStore';

const NEWS_MS = 8000;
const ADVICE_MS = 20_000;

export interface RideNoticeContent {
  text: string;
  action?: { label: string; onPress: () => void };
  /** Left out for what the rider cannot ride without. */
  onClose?: () => void;
}

/** A text until it is closed or has been shown for long enough. It shows again after it was away. */
function usePassing(text: string | null, shownMs: number): RideNoticeContent | null {
  const [closed, setClosed] = useState<string | null>(null);
  if (closed !== null && closed !== text) setClosed(null);
  useEffect(() => {
    if (text === null) return undefined;
    const timer = setTimeout(() => setClosed(text), shownMs);
    return () => clearTimeout(timer);
  }, [text, shownMs]);
  return text === null || text === closed ? null : { text, onClose: () => setClosed(text) };
}

function useNews(): RideNoticeContent | null {
  const notice = useRide((ride) => ride.notice);
  const onClose = (): void => useRide.setState({ notice: null });
  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(onClose, notice.atMs + NEWS_MS - Date.now());
    return () => clearTimeout(timer);
  }, [notice]);
  return notice && { text: notice.text, onClose };
}

function useLocationProblem(): RideNoticeContent | null {
  const isListening = useRide((ride) => ride.reach !== null);
  const access = useWhereabouts((here) => here.access);
  const isApproximate = useWhereabouts((here) => here.isApproximate);
  const problem = access === 'off' || access === 'denied' ? access : isApproximate ? 'approximate' : null;
  if (!isListening || !problem) return null;
  const action = { label: t('ride.settings'), onPress: () => void openLocationSettings() };
  return { text: t(`location.${problem}`), action: Platform.OS === 'web' ? undefined : action };
}

/** Guidance ends with the screen: "always" was refused, or location was allowed only after Start. */
export const useIsForegroundOnly = (): boolean =>
  useRide(({ reach }) => reach === 'foreground' || reach === 'none');

/** One notice at a time, the most pressing first. */
export function useRideNotice({ routingError }: RideView): RideNoticeContent | null {
  const location = useLocationProblem();
  const news = useNews();
  const routing = usePassing(routingError, 3 * ADVICE_MS);
  const isJournalFailing = useRide((ride) => ride.isJournalFailing);
  const journal = usePassing(isJournalFailing ? t('ride.journalFailing') : null, ADVICE_MS);
  const reach = usePassing(useIsForegroundOnly() && !location ? t('ride.foregroundOnly') : null, ADVICE_MS);
  const retry = { label: t('common.retry'), onPress: () => void currentSession()?.runner.retry() };
  return location ?? (routing && { ...routing, action: retry }) ?? news ?? journal ?? reach;
}
