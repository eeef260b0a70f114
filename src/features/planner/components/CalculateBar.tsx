import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Button, Notice } from '@shared/components';
import { t } from '@shared/i18n';
import { useIsOnline } from '@shared/network';

import { useCalculation } from '../hooks/useCalculation';
import type { Draft } from '../store/draftStore';

/** A long message in large text scrolls, so that it cannot push the button off the screen. */
const MAX_NOTICE_SHARE = 0.35;

interface CalculateBarProps {
  draft: Draft;
  profile: string;
  isComplete: boolean;
}

export function CalculateBar({ draft, profile, isComplete }: CalculateBarProps): ReactElement {
  const { isRunning, failure, calculate } = useCalculation(draft, profile);
  const isOnline = useIsOnline();
  const maxHeight = useWindowDimensions().height * MAX_NOTICE_SHARE;
  const hasFailed = isOnline && failure !== null;
  return (
    <>
      {hasFailed || !isOnline ? (
        <ScrollView style={{ maxHeight }} tabIndex={0}>
          {hasFailed ? (
            <Notice tone="error" text={failure} />
          ) : (
            <Notice tone="caution" icon="wifi-off" text={t('planner.offline')} />
          )}
        </ScrollView>
      ) : null}
      <Button
        label={t(hasFailed ? 'common.retry' : 'planner.calculate')}
        icon={hasFailed ? 'refresh' : 'map-marker-path'}
        isLarge
        isBusy={isRunning}
        isDisabled={!isOnline || !isComplete}
        onPress={calculate}
      />
    </>
  );
}
