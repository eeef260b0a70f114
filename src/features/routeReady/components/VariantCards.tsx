import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Variant } from '@core/model';
import { useMeasures } from '@features/preferences';
import { loopDirectionText, selectVariant, useOffer } from '@features/routing';
import { Busy, Notice, Text, Touchable, Wrap } from '@shared/components';
import { radius, space, themedStyles, useTextScale } from '@shared/design';
import { durationText, t } from '@shared/i18n';

const CARD_WIDTH = 88;

interface VariantCardProps {
  variant: Variant;
  isSelected: boolean;
}

function VariantCard({ variant: { key, route, bearingDeg }, isSelected }: VariantCardProps): ReactElement {
  const styles = useStyles();
  const measures = useMeasures();
  const flexBasis = CARD_WIDTH * useTextScale();
  const heading = bearingDeg === undefined ? '' : loopDirectionText(route);
  const distance = measures.distance(route.distanceM);
  const gain = route.hasElevation ? `↑\u00a0${measures.height(route.gainM)}` : t('common.noElevation');
  const time = durationText(route.durationS);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[t('routeReady.variant', { key }), heading, distance, gain, time].filter(Boolean).join(', ')}
      onPress={() => selectVariant(key)}
      style={[styles.card, { flexBasis }, isSelected && styles.selected]}
    >
      <View style={[styles.badge, isSelected && styles.badgeSelected]}>
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {key}
        </Text>
      </View>
      <Text variant="heading">{distance}</Text>
      {[time, gain, heading].filter(Boolean).map((line) => (
        <Text key={line} variant="label" color="textMuted">
          {line}
        </Text>
      ))}
    </Touchable>
  );
}

export function VariantCards(): ReactElement {
  const styles = useStyles();
  const { variants, selectedKey, isSearching, notice } = useOffer();
  return (
    <>
      <Wrap role="radiogroup" aria-label={t('routeReady.title')} style={styles.cards}>
        {variants.map((variant) => (
          <VariantCard key={variant.key} variant={variant} isSelected={variant.key === selectedKey} />
        ))}
      </Wrap>
      {isSearching ? <Busy text={t('routeReady.searching')} /> : null}
      {notice ? <Notice text={notice} /> : null}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  cards: { alignItems: 'stretch' },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  badge: {
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
  },
  badgeSelected: { backgroundColor: palette.primary },
}));
