import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWhereabouts } from '@features/location';
import { usePreferences } from '@features/preferences';
import { Button, Card, IconButton, Notice, Screen } from '@shared/components';
import { t } from '@shared/i18n';
import { useIsOnline } from '@shared/network';

import { PointList } from '../components/PointList';
import { ProfilePicker } from '../components/ProfilePicker';
import { RoundTripOptions } from '../components/RoundTripOptions';
import { useCalculation } from '../hooks/useCalculation';
import { pointsInUse } from '../services/calculation.service';
import { OPEN } from '../services/points.utils';
import { openRouteLink } from '../services/routeLink.service';
import { beginDraft, changeDraft, useDraft } from '../store/draftStore';

export function PlannerScreen(): ReactElement {
  const navigation = useNavigation();
  const draft = useDraft();
  const defaultProfile = usePreferences((settings) => settings.defaultProfile);
  const { access, fix } = useWhereabouts();
  const isOnline = useIsOnline();
  const profile = draft.profile ?? defaultProfile;
  const { isRunning, failure, calculate } = useCalculation(draft, profile);
  const cannotLocate = access === 'denied' || access === 'off';
  const points = pointsInUse(draft).map((point) => (cannotLocate && point.type === 'here' ? OPEN : point));
  const [start] = points;

  const footer = (
    <>
      {isOnline ? null : <Notice tone="caution" icon="wifi-off" text={t('planner.offline')} />}
      {isOnline && failure ? <Notice tone="error" text={failure} /> : null}
      <Button
        label={t(failure ? 'common.retry' : 'planner.calculate')}
        icon={failure ? 'refresh' : 'map-marker-path'}
        isLarge
        isBusy={isRunning}
        isDisabled={!isOnline || points.some(({ type }) => type === 'open')}
        onPress={calculate}
      />
    </>
  );

  return (
    <Screen
      title={t('planner.title')}
      onBack={navigation.goBack}
      actions={
        <IconButton icon="broom" color="white" label={t('planner.clear')} onPress={() => beginDraft()} />
      }
      footer={footer}
    >
      <Card>
        <PointList
          points={points}
          hasStart
          near={start.type === 'place' ? start.place : fix}
          onLink={openRouteLink}
          onChange={(edited) =>
            changeDraft({ points: draft.isRoundTrip ? [...edited, ...draft.points.slice(1)] : edited })
          }
        >
          <IconButton
            icon="swap-vertical"
            color="accent"
            label={t('planner.swap')}
            onPress={() => changeDraft({ points: [...draft.points].reverse() })}
          />
        </PointList>
        <RoundTripOptions />
      </Card>
      <Card title={t('planner.profile')}>
        <ProfilePicker profile={profile} onChange={(chosen) => changeDraft({ profile: chosen })} />
      </Card>
    </Screen>
  );
}
