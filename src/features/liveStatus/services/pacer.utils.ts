import { LIVE_STATUS } from '@core/model';
import type { RideGlance } from '@shared/ports';

const INTERVAL_MS = LIVE_STATUS.minIntervalS * 1000;
/** An unchanged glance is still sent now and then, so that iOS does not mark it stale. */
const REPEAT_AFTER_MS = 30_000;

const subjectOf = ({ turn, headline, detail }: RideGlance): string =>
  turn ? `${turn.type} ${turn.side} ${detail}` : headline;

/** Tells which glances are worth sending. It uses no timer, because Android freezes them when locked. */
export function createGlancePacer(): (glance: RideGlance, nowMs: number) => boolean {
  let sent: { subject: string; content: string; atMs: number } | undefined;
  let dueAtMs = -Infinity;
  return (glance, nowMs) => {
    const [subject, content] = [subjectOf(glance), JSON.stringify(glance)];
    const isClockSetBack = sent !== undefined && nowMs < sent.atMs;
    if (sent?.subject === subject && !isClockSetBack) {
      const isNews = content !== sent.content || nowMs - sent.atMs >= REPEAT_AFTER_MS;
      if (nowMs < dueAtMs || !isNews) return false;
    }
    // A turn goes out at once and takes the next slot, which keeps the average.
    dueAtMs = Math.min(Math.max(nowMs, dueAtMs), nowMs + INTERVAL_MS) + INTERVAL_MS;
    sent = { subject, content, atMs: nowMs };
    return true;
  };
}
