import { t } from '@shared/i18n';

import type { Surface } from '../types';
import { headlineWithArrow } from './face.utils';

/** In a browser, the tab's title. The phones use this file's .ios and .android twins. */
export const systemSurfaces: Surface[] = [
  {
    show: async (glance) => void (document.title = `${headlineWithArrow(glance)} · ${glance.detail}`),
    clear: async () => void (document.title = t('common.appName')),
  },
];
