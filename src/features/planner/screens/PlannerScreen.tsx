import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWhereabouts } from '@features/location';
import { usePreferences } from '@features/preferences';
import { Card, IconButton, Screen, showToast } from '@shared/components';
import { t } from '@shared/i18n';

import { CalculateBar } from '../components/CalculateBar';
import { DraftPoints } from '../components/DraftPoints';
import { ProfilePicker } from '../components/ProfilePicker';
import { RoundTripOptions } from '../components/RoundTripOptions';
import { pointsInUse } from '../services/calculation.service';
import { OPEN } from '../services/points.utils';
import { beginDraft, changeDraft, useDraft } from '../store/draftStore';

export function PlannerScreen(): ReactElement {
  const navigation = useNavigation();
  const draft = useDraft();
  const defaultProfile = usePreferences((settings) => settings.defaultProfile);
  const profile = draft.profile ?? defaultProfile;
  const cannotLocate = useWhereabouts(({ access }) => access === 'denied' || access === 'off');
  const points = pointsInUse(draft).map((point) => (cannotLocate && point.type === 'here' ? OPEN : point));

  const footer = (
    <CalculateBar draft={draft} profile={profile} isComplete={points.every(({ type }) => type !== 'open')} />
  );

  function clear(): void {
    beginDraft();
    showToast(t('planner.cleared'), {
      action: { label: t('common.undo'), onPress: () => beginDraft(draft) },
    });
  }

  return (
    <Screen
      title={t('planner.title')}
      onBack={navigation.goBack}
      actions={<IconButton icon="broom" color="white" label={t('planner.clear')} onPress={clear} />}
      footer={footer}
    >
      <DraftPoints points={points} />
      <RoundTripOptions />
      <Card title={t('planner.profile')}>
        <ProfilePicker profile={profile} onChange={(chosen) => changeDraft({ profile: chosen })} />
      </Card>
    </Screen>
  );
}
