import { AppState } from 'react-native';

export const AndroidImportance = { MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 };
export const AndroidNotificationVisibility = { PUBLIC: 1 };

const listeners = new Set();
let handler;

const fresh = () => ({
  allows: true,
  /** Android 13 and later say this before the first question, too. */
  status: 'denied',
  prompts: 0,
  channels: {},
  categories: {},
  shown: new Map(),
  lastResponse: null,
});

/** Android's notification shade. */
export const shade = {
  ...fresh(),
  reset: () => void Object.assign(shade, fresh()),
  press(identifier, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
    const response = { actionIdentifier, notification: { request: { identifier } } };
    shade.lastResponse = response;
    listeners.forEach((listener) => listener(response));
  },
};

export const setNotificationHandler = (given) => void (handler = given);
export const setNotificationChannelAsync = async (id, channel) => void (shade.channels[id] = channel);
export const setNotificationCategoryAsync = async (id, actions) => void (shade.categories[id] = actions);
export const getPermissionsAsync = async () => ({
  status: shade.status,
  granted: shade.status === 'granted',
  canAskAgain: shade.prompts < 2,
});
export const dismissNotificationAsync = async (identifier) => void shade.shown.delete(identifier);
export const getLastNotificationResponse = () => shade.lastResponse;
export const clearLastNotificationResponse = () => void (shade.lastResponse = null);

export async function requestPermissionsAsync() {
  shade.prompts += 1;
  shade.status = shade.allows ? 'granted' : 'denied';
  return { status: shade.status };
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  const behaviour =
    AppState.currentState === 'active' ? await handler?.handleNotification() : { shouldShowList: true };
  if (shade.status === 'granted' && (behaviour?.shouldShowList || behaviour?.shouldShowBanner))
    shade.shown.set(identifier, {
      ...content,
      channel: shade.channels[trigger.channelId],
      buttons: shade.categories[content.categoryIdentifier],
    });
  return identifier;
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
