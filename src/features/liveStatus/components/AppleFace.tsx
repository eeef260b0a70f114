import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityComponent, LiveActivityLayout, WidgetFamily } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Sign } from '../services/face.utils';
import type { Face } from '../types';

export interface AppleFaceProps extends Face {
  symbol: Sign['symbol'];
  staleText: string;
  ground: string;
  ink: string;
}

/**
 * Compiled to a string and run in the widget extension, where only its arguments and the SwiftUI
 * imports exist. That is why one function draws both the widgets and the Live Activity.
 */
function appleFace(
  props: Partial<AppleFaceProps>,
  environment: { widgetFamily?: WidgetFamily; isStale?: boolean },
): ReactElement | LiveActivityLayout {
  'widget';
  const family = environment.widgetFamily;
  // The widget gallery's placeholder comes with no props.
  const { ground = 'black', ink = 'white', url = '', buttonUrl = '', buttonLabel = '' } = props;
  const isCurrent = !environment.isStale;
  const symbol = (isCurrent && props.symbol) || 'bicycle';
  const headline = (isCurrent && props.headline) || '–';
  const detail = (isCurrent ? props.detail : props.staleText) || '';
  const figures = (isCurrent && props.figures) || '';

  const sign = (size: number): ReactElement => (
    <Image systemName={symbol} modifiers={[font({ size, weight: 'bold' })]} />
  );
  const line = (text: string, size: number, lines: number): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: text === headline ? 'bold' : 'medium' }),
        lineLimit(lines),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );
  const cue = (size: number): ReactElement => (
    <HStack spacing={size / 3}>
      {sign(size)}
      {line(headline, size, 1)}
      <Spacer minLength={0} />
    </HStack>
  );
  // A link, not an intent button: it also reaches an app that is not running, and no pocket can press it.
  const footer = (
    <HStack>
      {line(figures, 15, 1)}
      <Spacer />
      <Link destination={buttonUrl}>
        <Text
          modifiers={[
            font({ size: 16, weight: 'semibold' }),
            foregroundStyle(ground),
            padding({ horizontal: 20 }),
            frame({ height: 44 }),
            background(ink),
            clipShape('capsule'),
          ]}
        >
          {buttonLabel}
        </Text>
      </Link>
    </HStack>
  );
  const column = (rows: ReactElement[], modifiers: ReturnType<typeof padding>[]): ReactElement => (
    <VStack alignment="leading" spacing={2} modifiers={modifiers}>
      {rows}
    </VStack>
  );
  const wide = [cue(30), line(detail, 17, 1), footer];
  const narrow = [cue(18), line(detail, 14, 1), line(figures, 13, 1)];
  const inked = [foregroundStyle(ink)];

  if (!family) {
    const tinted = inked.concat(padding({ horizontal: 14, vertical: 12 }), activityBackgroundTint(ground));
    return {
      banner: column(wide, tinted),
      bannerSmall: column(narrow, tinted),
      compactLeading: sign(16),
      compactTrailing: line(headline, 15, 1),
      minimal: sign(14),
      expandedBottom: column(wide, inked.concat(padding({ horizontal: 8 }))),
    };
  }
  const onHome = inked.concat(containerBackground(ground, 'widget'), widgetURL(url));
  if (family === 'systemMedium') return column(wide, onHome);
  if (family === 'systemSmall') return column([cue(26), line(detail, 16, 3), line(figures, 13, 2)], onHome);
  const onLockScreen = [containerBackground('clear', 'widget'), widgetURL(url)];
  if (family === 'accessoryRectangular') return column(narrow, onLockScreen);
  return (
    <VStack spacing={2} modifiers={onLockScreen}>
      {sign(20)}
      {line(headline, 13, 1)}
    </VStack>
  );
}

export const widgetLayout = appleFace as (props: AppleFaceProps, environment: object) => ReactElement;

export const activityLayout = appleFace as LiveActivityComponent<AppleFaceProps>;
