import * as Notifications from 'expo-notifications';
import { createElement, type ReactElement } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { lightPalette } from '@shared/design/palette';
import { t } from '@shared/i18n';
import { isInFront } from '@shared/lifecycle';
import type { RideGlance } from '@shared/ports';

import { AndroidFace } from '../components/AndroidFace';
import type { Surface } from '../types';
import { actionNamed } from './actionLinks.utils';
import { faceOf, headlineWithArrow } from './face.utils';

/** Names the notification, its channel and its set of buttons. */
const RIDE = 'ride';

let isNotifying = false;
let onWidget: RideGlance | null = null;

async function askToNotify(): Promise<void> {
  // Not `status`, which reads "denied" before the rider has ever been asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain && isInFront()) await Notifications.requestPermissionsAsync();
}

/** A second notification: the location service's own cannot change without restarting the receiver. */
const notification: Surface = {
  async prepare() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowList: isNotifying,
        shouldShowBanner: false,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    await Notifications.setNotificationChannelAsync(RIDE, {
      name: t('liveStatus.channel'),
      // Lock screens hide anything lower. Without sound or vibration, an update still makes no stir.
      importance: Notifications.AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
      showBadge: false,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    });
    await Notifications.setNotificationCategoryAsync(
      RIDE,
      (['follow', 'stop'] as const).map((action) => ({
        identifier: action,
        buttonTitle: t(`liveStatus.button.${action}`),
        options: { opensAppToForeground: true },
      })),
    );
    askToNotify().catch(() => {});
  },

  async show(glance) {
    isNotifying = true;
    await Notifications.scheduleNotificationAsync({
      identifier: RIDE,
      trigger: { channelId: RIDE },
      content: {
        title: [headlineWithArrow(glance), glance.detail].filter(Boolean).join(' · '),
        body: faceOf(glance).figures,
        color: lightPalette.cue,
        categoryIdentifier: RIDE,
        sticky: true,
        autoDismiss: false,
        sound: false,
      },
    });
  },

  clear() {
    isNotifying = false;
    return Notifications.dismissNotificationAsync(RIDE);
  },

  onAction(handler) {
    function answer(response: Notifications.NotificationResponse | null): void {
      if (response?.notification.request.identifier !== RIDE) return;
      Notifications.clearLastNotificationResponse();
      handler(actionNamed(response.actionIdentifier) ?? 'follow');
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    answer(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

const drawWidget = (): ReactElement => createElement(AndroidFace, { glance: onWidget });

function showOnWidget(glance: RideGlance | null): Promise<void> {
  onWidget = glance;
  return requestWidgetUpdate({ widgetName: 'RideWidget', renderWidget: drawWidget });
}

// The launcher starts the app without a screen to draw a widget that was added or resized.
registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(drawWidget()));

export const systemSurfaces: Surface[] = [
  notification,
  { show: showOnWidget, clear: () => showOnWidget(null) },
];
