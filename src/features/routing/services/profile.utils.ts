import type { Route } from '@core/model';
import { profileText, t } from '@shared/i18n';

export interface ProfileChoice {
  name: string;
  /** Variables that make a substitute behave like the profile it stands for. */
  variables?: Record<string, string>;
}

const BASIC = 'trekking';

const SUBSTITUTES = new Map<string, ProfileChoice>([
  ['safety', { name: BASIC, variables: { 'profile:avoid_unsafe': '1' } }],
  ['trekking-steep', { name: BASIC, variables: { 'profile:consider_elevation': '0' } }],
  ['trekking-noferries', { name: BASIC, variables: { 'profile:allow_ferries': '0' } }],
  ['trekking-nosteps', { name: BASIC, variables: { 'profile:allow_steps': '0' } }],
  ['trekking-ignore-cr', { name: BASIC, variables: { 'profile:ignore_cycleroutes': '1' } }],
  ['fastbike-lowtraffic', { name: 'fastbike', variables: { 'profile:consider_traffic': '1' } }],
  ['mtb', { name: 'gravel' }],
]);

/** The nearest profile to try where a server lacks one. Every server has the basic one. */
export const substituteFor = (profile: string): ProfileChoice | undefined =>
  profile === BASIC ? undefined : (SUBSTITUTES.get(profile) ?? { name: BASIC });

export const missingProfileText = ({ profile, missingProfile }: Route): string | null =>
  missingProfile
    ? t('routing.missingProfile', { wanted: profileText(missingProfile), used: profileText(profile) })
    : null;
