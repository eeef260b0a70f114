import { AppState } from 'react-native';

const fresh = () => ({ areActivitiesAllowed: true, activities: [], timelines: {} });

/** What iOS shows. Layouts are the strings that Babel made of them, by name. */
export const appleScreen = { ...fresh(), layouts: {}, reset: () => void Object.assign(appleScreen, fresh()) };

export function createWidget(name, layout) {
  appleScreen.layouts[name] = layout;
  function updateTimeline(entries) {
    if (entries.some(({ props }) => Object.values(props).some((value) => value == null)))
      throw new Error('Attempt to insert non-property list object');
    appleScreen.timelines[name] = entries;
  }
  return { updateTimeline, updateSnapshot: (props) => updateTimeline([{ date: new Date(), props }]) };
}

const handleOf = (activity) => ({
  update: async (props, staleDate) => void Object.assign(activity, { props, staleDate }),
  async end(policy) {
    // Any other policy leaves it on the lock screen for hours.
    if (policy === 'immediate')
      appleScreen.activities = appleScreen.activities.filter((one) => one !== activity);
  },
});

export function createLiveActivity(name, layout) {
  appleScreen.layouts[name] = layout;
  return {
    start(props, url, staleDate) {
      if (!appleScreen.areActivitiesAllowed) throw new Error('Live Activities are not supported');
      if (AppState.currentState === 'background') throw new Error('Target is not foreground');
      const activity = { name, props, url, staleDate };
      appleScreen.activities.push(activity);
      return handleOf(activity);
    },
    getInstances: () => appleScreen.activities.filter((one) => one.name === name).map(handleOf),
  };
}
