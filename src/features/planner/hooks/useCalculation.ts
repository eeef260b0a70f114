import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Problem } from '@core/model';
import { planningFailure, stopSearching } from '@features/routing';
import { explain } from '@shared/i18n';

import { offerDraft } from '../services/calculation.service';
import { changeDraft, type Draft } from '../store/draftStore';

interface Calculation {
  isRunning: boolean;
  failure: string | null;
  calculate: () => void;
}

/** Calculates a draft and goes on to Route Ready. Changing the draft or leaving ends the wait. */
export function useCalculation(draft: Draft, profile: string): Calculation {
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<{ draft: Draft; failure: string | null } | null>(null);
  const current = attempt?.draft === draft ? attempt : null;

  useEffect(() => {
    if (!current || current.failure) return undefined;
    let isWaiting = true;
    offerDraft(current.draft, profile).then(
      () => {
        isWaiting = false;
        changeDraft({ isCalculated: true });
        navigation.navigate('RouteReady', undefined, { pop: true });
      },
      (error: unknown) => {
        if (!isWaiting) return;
        isWaiting = false;
        const code = error instanceof Problem ? error.code : '';
        const failure = code.startsWith('location.') ? explain(error) : planningFailure(error);
        setAttempt(code === 'problem.cancelled' ? null : { ...current, failure });
      },
    );
    return () => {
      if (isWaiting) stopSearching();
      isWaiting = false;
    };
  }, [current, navigation, profile]);

  return {
    isRunning: current !== null && !current.failure,
    failure: current?.failure ?? null,
    calculate: () => setAttempt({ draft, failure: null }),
  };
}
