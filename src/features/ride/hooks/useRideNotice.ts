import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { openLocationSettings, useWhereabouts } from '@features/location';
import type { IconName } from '@shared/components';
import { t } from '@shared/i18n';

import { useSeen } from './useSeen';
import { currentSession } from '../services/currentRide.service';
import { useRide } from '../store/rideStore';

const NEWS_MS = 8000;
const ADVICE_MS = 20_000;

export interface RideNoticeContent {
  text: string;
  isWarning?: boolean;
  action?: { label: string; icon: IconName; isBusy?: boolean; onPress: () => void };
  /** Left out for what the rider cannot ride without. */
  onClose?: () => void;
}

/** A warning until it is closed or has been on top for long enough. It shows again after it was away. */
function usePassing(
  text: string | null,
  shownMs: number,
  above: RideNoticeContent | null,
): RideNoticeContent | null {
  const [closed, setClosed] = useState<string | null>(null);
  if (closed !== null && closed !== text) setClosed(null);
  const shown = above || text === closed ? null : text;
  useEffect(() => {
    if (shown === null) return undefined;
    const timer = setTimeout(() => setClosed(shown), shownMs);
    return () => clearTimeout(timer);
  }, [shown, shownMs]);
  return shown === null ? above : { text: shown, isWarning: true, onClose: () => setClosed(shown) };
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
  const action = {
    icon: 'cog-outline' as const,
    label: t('ride.settings'),
    onPress: () => void openLocationSettings(),
  };
  return {
    text: t(`location.${problem}`),
    isWarning: true,
    action: Platform.OS === 'web' ? undefined : action,
  };
}

/** Guidance ends with the screen: "always" was refused, or location was allowed only after Start. */
export const useIsForegroundOnly = (): boolean =>
  useRide(({ reach }) => reach === 'foreground' || reach === 'none');

/** A failed wish of the rider's is not tried again unasked, so its Retry stays for longer. */
function useRoutingProblem(above: RideNoticeContent | null): RideNoticeContent | null {
  const [text, isBusy] = useSeen((view) => [view.routingError, view.state === 'rerouting'] as const);
  const notice = usePassing(text, 3 * ADVICE_MS, above);
  const onPress = (): void => void currentSession()?.runner.retry();
  return (
    above ?? (notice && { ...notice, action: { label: t('common.retry'), icon: 'refresh', isBusy, onPress } })
  );
}

/** One notice at a time. News is brief and goes first, and the others wait their turn. */
export function useRideNotice(): RideNoticeContent | null {
  const location = useLocationProblem();
  const urgent = useRoutingProblem(useNews()) ?? location;
  const isJournalFailing = useRide((ride) => ride.isJournalFailing);
  const journal = usePassing(isJournalFailing ? t('ride.journalFailing') : null, ADVICE_MS, urgent);
  return usePassing(useIsForegroundOnly() ? t('ride.foregroundOnly') : null, ADVICE_MS, journal);
}
