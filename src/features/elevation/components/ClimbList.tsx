import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Climb } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Button, Text, Touchable } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { CategoryBadge } from './CategoryBadge';
import { categoryText, gradeText } from '../services/climbText.utils';

interface ClimbListProps {
  climbs: Climb[];
  onMark: (atM: number) => void;
}

/** A tour can have a thousand climbs, so they come a page at a time. */
const ROWS = { first: 4, more: 20 };

export const ClimbList = memo(function ClimbList({ climbs, onMark }: ClimbListProps): ReactElement {
  const { distance, height } = useMeasures();
  const [shown, setShown] = useState(ROWS.first);
  return (
    <View>
      {climbs.slice(0, shown).map((climb) => {
        const { startM, lengthM, avgGradePct, ascentM } = climb;
        const size = t('elevation.climbSize', {
          length: distance(lengthM),
          grade: gradeText(avgGradePct, 1),
        });
        const place = t(startM < 50 ? 'elevation.climbAtStart' : 'elevation.climbPlace', {
          ascent: height(ascentM),
          start: distance(startM),
        });
        return (
          <Touchable
            key={startM}
            label={`${categoryText(climb)}, ${size}, ${place}`}
            onPress={() => onMark(startM)}
            style={styles.row}
          >
            <CategoryBadge climb={climb} />
            <View style={styles.texts}>
              <Text variant="strong" maxScale={1.5}>
                {size}
              </Text>
              <Text variant="note" color="textMuted" maxScale={1.5}>
                {place}
              </Text>
            </View>
          </Touchable>
        );
      })}
      {climbs.length > shown ? (
        <Button
          variant="text"
          label={t('elevation.moreClimbs', { number: climbs.length - shown })}
          onPress={() => setShown(shown + ROWS.more)}
        />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  texts: { flex: 1 },
});
