import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Instruction } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Icon, type IconName } from '@shared/components';
import type { PaletteColor } from '@shared/design';
import { t } from '@shared/i18n';
import { useIsOnline } from '@shared/network';

import { Signboard } from './Signboard';
import { SignStrip } from './SignStrip';
import { TurnIcon } from './TurnIcon';
import type { RideView } from '../services/rideRunner.types';
import { type Sign, signOf, wordsOf } from '../services/sign.utils';
import { instructionText } from '../services/spokenText';

type StateKind = Exclude<Sign['kind'], 'turn' | 'offRoute'>;

const STATES: Record<StateKind, { icon: IconName; ground: PaletteColor; ink: PaletteColor }> = {
  searching: { icon: 'crosshairs-question', ground: 'cueDeep', ink: 'white' },
  paused: { icon: 'pause-circle', ground: 'caution', ink: 'onCaution' },
  arrived: { icon: 'flag-checkered', ground: 'arrived', ink: 'white' },
  wrongWay: { icon: 'arrow-u-down-left-bold', ground: 'offRoute', ink: 'white' },
};

/** The arrow says what to do, so the words give the street where there is one. */
function streetOf(instruction: Instruction): string {
  const { street, type, exit, isBend } = instruction;
  if (type === 'arrive') return t('ride.destination');
  if (street && !isBend && type !== 'uturn') return street;
  if (type === 'stop') return t('ride.stopAhead');
  return type === 'roundabout' && exit ? t('ride.exit', { exit }) : instructionText(instruction);
}

interface CueCardProps {
  view: RideView;
}

export function CueCard({ view }: CueCardProps): ReactElement {
  const sign = signOf(view, useMeasures().units);
  const isOnline = useIsOnline();
  const { headline, detail } = wordsOf(sign);
  const label = `${headline}, ${detail}`;
  const { following } = view;

  if (sign.kind === 'turn') {
    return (
      <Signboard
        ground="cue"
        symbol={(size) => <TurnIcon instruction={sign.instruction} size={size} color="white" />}
        headline={sign.distance}
        detail={streetOf(sign.instruction)}
        label={label}
      >
        {following ? (
          <SignStrip
            lead={t('ride.then')}
            symbol={<TurnIcon instruction={following} size={32} color="white" />}
            text={streetOf(following)}
            label={`${t('ride.then')}: ${instructionText(following)}`}
          />
        ) : null}
      </Signboard>
    );
  }

  if (sign.kind === 'offRoute') {
    const isRerouting = view.state === 'rerouting';
    const icon = isRerouting ? 'sync' : isOnline ? 'map-marker-path' : 'cloud-off-outline';
    return (
      <Signboard
        ground="offRoute"
        symbol={(size) => (
          <View style={{ transform: [{ rotate: `${Math.round(sign.turnDeg)}deg` }] }}>
            <Icon name="arrow-up-circle" size={size} color="white" />
          </View>
        )}
        headline={sign.distance}
        detail={sign.title}
        label={label}
      >
        <SignStrip
          symbol={<Icon name={icon} color="white" />}
          text={isRerouting ? t('ride.rerouting') : sign.direction}
        />
      </Signboard>
    );
  }

  const { icon, ground, ink } = STATES[sign.kind];
  return (
    <Signboard
      ground={ground}
      ink={ink}
      symbol={(size) => <Icon name={icon} size={size} color={ink} />}
      headline={headline}
      detail={detail}
      label={label}
    />
  );
}
