import type * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { t } from '@shared/i18n';
import { appInFront } from '@shared/lifecycle';

import { SYSTEM_ACTIONS, type SystemAction } from '../types';
import { actionNamed } from './actionLinks.utils';
import { systemSurfaces } from './surfaces.service';

type ActionHandler = (action: SystemAction) => void;

const IOS_ICONS = { start: 'symbol:play.fill', stop: 'symbol:stop.fill', follow: 'symbol:location.fill' };

let isLaunchAnswered = false;

function onShortcut(handler: ActionHandler): () => void {
  // It reads the launching shortcut once, as it loads, which after a start in the background is too early.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const shortcuts: typeof QuickActions = require('expo-quick-actions');
  const items = SYSTEM_ACTIONS.map((id) => ({
    id,
    title: t(`liveStatus.shortcut.${id}`),
    icon: Platform.OS === 'ios' ? IOS_ICONS[id] : 'ic_launcher',
  }));
  shortcuts.setItems(items).catch(() => {});
  function answer(shortcut: QuickActions.Action | undefined): void {
    const action = actionNamed(shortcut?.id);
    if (action) handler(action);
  }
  const subscription = shortcuts.addListener(answer);
  if (!isLaunchAnswered) answer(shortcuts.initial);
  isLaunchAnswered = true;
  return () => subscription.remove();
}

/**
 * Launcher shortcuts and notification buttons, the one that launched the app included.
 * Widgets and the Live Activity send links instead. Returns how to stop listening.
 */
export function onSystemAction(handler: ActionHandler): () => void {
  let isListening = true;
  let stops: ((() => void) | undefined)[] = [];
  void appInFront().then(() => {
    if (isListening) stops = [onShortcut(handler), ...systemSurfaces.map((each) => each.onAction?.(handler))];
  });
  return () => {
    isListening = false;
    stops.forEach((stop) => stop?.());
  };
}
