import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useMeasures } from '@features/preferences';
import { offerRoute } from '@features/routing';
import { Button, showToast } from '@shared/components';
import { explain, t } from '@shared/i18n';

import type { StageChoice } from '../hooks/useStageChoice';
import { routeToFollow } from '../services/discoveredRoute.service';

interface FollowButtonProps {
  name: string;
  choice: StageChoice;
}

export function FollowButton({ name, choice: { stage, ends, courseM } }: FollowButtonProps): ReactElement {
  const navigation = useNavigation();
  const { distance } = useMeasures();
  const [isBusy, setIsBusy] = useState(false);
  const stageName = t('discover.stageName', { name, from: distance(ends.fromM), to: distance(ends.toM) });

  function handleFollow(): void {
    setIsBusy(true);
    routeToFollow(stage.lengthM < courseM ? stageName : name, stage.path)
      .then((route) => {
        if (!navigation.isFocused()) return;
        offerRoute(route);
        navigation.navigate('RouteReady');
      })
      .catch((error) => showToast(explain(error), { isError: true }))
      .finally(() => setIsBusy(false));
  }

  return (
    <Button
      isLarge
      label={t('discover.follow', { distance: distance(stage.lengthM) })}
      isBusy={isBusy}
      onPress={handleFollow}
    />
  );
}
