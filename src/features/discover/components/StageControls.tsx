import type { ReactElement } from 'react';

import { useMeasures } from '@features/preferences';
import { Notice, Segments, StepSlider, SwitchRow, Text } from '@shared/components';
import { t } from '@shared/i18n';

import type { StageChoice } from '../hooks/useStageChoice';

/** Less than this is a stub or a crossing, and not worth a notice. */
const NOTICEABLE_M = 100;

const stepFor = (courseM: number): number => (courseM > 100_000 ? 1000 : 100);

interface StageControlsProps {
  choice: StageChoice;
}

export function StageControls({ choice }: StageControlsProps): ReactElement {
  const { distance } = useMeasures();
  const { isWhole, isReversed, ends, courseM, leftOutM, stage } = choice;
  const gaps = stage.path.gaps.length;
  return (
    <>
      <Segments
        label={t('discover.extent')}
        options={[
          { value: true, label: t('discover.whole') },
          { value: false, label: t('discover.stage') },
        ]}
        value={isWhole}
        onChange={choice.setWhole}
        minWidth={70}
      />
      {isWhole ? null : (
        <>
          <Text variant="label" color="textMuted">
            {t('discover.stageHint')}
          </Text>
          {(['fromM', 'toM'] as const).map((end) => (
            <StepSlider
              key={end}
              label={t(`discover.${end}`)}
              lessLabel={t('discover.earlier', { end: t(`discover.${end}`) })}
              moreLabel={t('discover.later', { end: t(`discover.${end}`) })}
              value={ends[end]}
              min={0}
              max={courseM}
              step={stepFor(courseM)}
              textOf={distance}
              onChange={(atM) => choice.moveEnd(end, atM)}
            />
          ))}
        </>
      )}
      <SwitchRow
        icon="swap-horizontal"
        title={t('discover.reverse')}
        isOn={isReversed}
        onChange={choice.reverse}
      />
      {gaps > 0 ? <Notice tone="caution" text={t('discover.gaps', { gaps })} /> : null}
      {stage.wrongWayM > NOTICEABLE_M ? (
        <Notice tone="caution" text={t('discover.wrongWay', { distance: distance(stage.wrongWayM) })} />
      ) : null}
      {leftOutM > NOTICEABLE_M ? (
        <Notice text={t('discover.leftOut', { distance: distance(leftOutM) })} />
      ) : null}
    </>
  );
}
