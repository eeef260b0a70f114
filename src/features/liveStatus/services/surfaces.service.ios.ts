import { createLiveActivity, createWidget } from 'expo-widgets';

import { lightPalette } from '@shared/design/palette';
import { t } from '@shared/i18n';
import { isInFront } from '@shared/lifecycle';
import type { RideGlance } from '@shared/ports';

import { activityLayout, type AppleFaceProps, widgetLayout } from '../components/AppleFace';
import type { Surface } from '../types';
import { faceOf, signOf } from './face.utils';

/** A killed app cannot take its last turn down, so each one says how long it holds. */
const HOLDS_FOR_MS = 90_000;

const expiry = (): Date => new Date(Date.now() + HOLDS_FOR_MS);

const propsOf = (glance: RideGlance | null): AppleFaceProps => ({
  ...faceOf(glance),
  symbol: signOf(glance?.turn).symbol,
  staleText: t('liveStatus.stale'),
  ground: lightPalette.cue,
  ink: lightPalette.white,
});

const activity = createLiveActivity<AppleFaceProps>('RideActivity', activityLayout);
const widget = createWidget<AppleFaceProps>('RideWidget', widgetLayout);

const liveActivity: Surface = {
  async show(glance) {
    const props = propsOf(glance);
    const [running] = activity.getInstances();
    if (running) await running.update(props, expiry());
    // iOS ends an activity after eight hours, and starts one only for an app in front.
    else if (isInFront()) activity.start(props, props.url, expiry());
  },
  async clear() {
    await Promise.all(activity.getInstances().map((running) => running.end('immediate')));
  },
};

const widgets: Surface = {
  show: async (glance) =>
    widget.updateTimeline([
      { date: new Date(), props: propsOf(glance) },
      { date: expiry(), props: propsOf(null) },
    ]),
  clear: async () => widget.updateSnapshot(propsOf(null)),
};

export const systemSurfaces: Surface[] = [liveActivity, widgets];
