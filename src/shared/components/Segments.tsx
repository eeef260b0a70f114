import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radius, space, themedStyles, useTextScale } from '@shared/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The margins of the page and of the card around the control. */
const MARGINS = 2 * (space.md + space.lg);

const MAX_SCALE = 1.6;

interface SegmentsProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** What the longest word needs at the normal text size. */
  minWidth: number;
}

/** One of a few choices, side by side in equal parts. What does not fit goes into rows of equal length. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  minWidth,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const fitting = Math.max(
    1,
    Math.floor((useWindowDimensions().width - MARGINS) / (minWidth * Math.min(useTextScale(), MAX_SCALE))),
  );
  const columns = Math.ceil(options.length / Math.ceil(options.length / fitting));
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { flexBasis: `${Math.floor(100 / columns)}%` },
              isChosen && styles.chosen,
            ]}
          >
            {option.icon ? <Icon name={option.icon} color={ink} /> : null}
            <Text variant="label" color={ink} maxScale={MAX_SCALE} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md, backgroundColor: palette.fill },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: palette.primary },
  label: { textAlign: 'center' },
}));
