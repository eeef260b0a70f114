import type { CycleRouteListing } from '@core/discover';
import { t } from '@shared/i18n';

export const nameOf = ({ name, ends }: CycleRouteListing): string => name || ends || t('discover.unnamed');

export const factsOf = ({ name, ends, network }: CycleRouteListing, length?: string): string =>
  [t(`discover.level.${network ?? 'unknown'}`), length, name && ends].filter(Boolean).join(' · ');
