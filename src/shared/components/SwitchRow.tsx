import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, themedStyles } from '@shared/design';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so the knob is only a picture and not a second, smaller control. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const knob = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.knob, isOn && styles.knobOn]} />
    </View>
  );
  return <ListRow {...row} isChecked={isOn} onPress={() => onChange(!isOn)} trailing={knob} />;
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.outline,
    backgroundColor: palette.fill,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.primary, backgroundColor: palette.primary },
  knob: { width: 16, height: 16, margin: 6, borderRadius: radius.pill, backgroundColor: palette.outline },
  knobOn: { width: 24, height: 24, margin: 2, backgroundColor: palette.onPrimary },
}));
