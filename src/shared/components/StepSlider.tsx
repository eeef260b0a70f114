import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, target, usePalette } from '@shared/design';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Wrap } from './Wrap';

interface StepSliderProps {
  label: string;
  lessLabel: string;
  moreLabel: string;
  value: number;
  min: number;
  max: number;
  step: number;
  textOf: (value: number) => string;
  /** Hears of a drag only when it ends. */
  onChange: (value: number) => void;
}

/** A slider between two buttons, for thumbs and screen readers that cannot hit an exact value. */
export function StepSlider(props: StepSliderProps): ReactElement {
  const { label, lessLabel, moreLabel, value, min, max, step, textOf, onChange } = props;
  const palette = usePalette();
  const [dragged, setDragged] = useState<number | null>(null);
  const change = (next: number): void => onChange(Math.max(min, Math.min(max, next)));
  const handleRelease = (released: number): void => {
    setDragged(null);
    change(released);
  };
  return (
    <View>
      <Wrap style={styles.heading}>
        <Text>{label}</Text>
        <Text variant="strong" color="primary" aria-live="polite">
          {textOf(dragged ?? value)}
        </Text>
      </Wrap>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          variant="filled"
          label={lessLabel}
          isDisabled={value <= min}
          onPress={() => change(value - step)}
        />
        <Slider
          style={styles.slider}
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={textOf(value)}
          minimumValue={min}
          maximumValue={min + step * Math.ceil((max - min) / step)}
          step={step}
          value={dragged ?? value}
          onSlidingStart={setDragged}
          onValueChange={(next) => (dragged === null ? change(next) : setDragged(next))}
          onSlidingComplete={handleRelease}
          minimumTrackTintColor={palette.primary}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.primary}
        />
        <IconButton
          icon="plus"
          variant="filled"
          label={moreLabel}
          isDisabled={value >= max}
          onPress={() => change(value + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  slider: { flex: 1, height: target.normal },
});
