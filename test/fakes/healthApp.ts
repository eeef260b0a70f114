const fresh = () => ({
  isInstalled: true,
  /** What the rider ticks when asked. */
  allows: ['workout', 'distance'],
  granted: [],
  /** The kind of record whose write fails. */
  failsOn: null,
  records: [],
});

/** The phone's health store, behind the fakes of HealthKit and Health Connect alike. */
export const healthApp = {
  ...fresh(),
  reset: () => void Object.assign(healthApp, fresh()),
  ask: (kinds) => void (healthApp.granted = kinds.filter((kind) => healthApp.allows.includes(kind))),
  write(record) {
    if (!healthApp.granted.includes(record.kind)) throw new Error('Not authorized');
    if (healthApp.failsOn === record.kind) throw new Error('The store is unavailable');
    if (record.start >= record.end) throw new Error('The start must precede the end');
    healthApp.records = [...healthApp.records.filter(({ key }) => !key || key !== record.key), record];
  },
};
