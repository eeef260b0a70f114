import { SYSTEM_ACTIONS, type SystemAction } from '../types';

/** The scheme of app.config.ts. */
export const APP_LINK = 'biketbt://';

export const linkTo = (action: SystemAction): string => APP_LINK + action;

export const actionNamed = (name: string | undefined): SystemAction | null =>
  SYSTEM_ACTIONS.find((action) => action === name) ?? null;

/** Whatever follows the action's name is ignored, so a link can carry no further order. */
export const actionOfLink = (url: string): SystemAction | null =>
  actionNamed(/^biketbt:\/*(\w+)\/?(?:[?#]|$)/.exec(url.trim().toLowerCase())?.[1]);
