import { memo, type ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import type { Variant } from '@core/model';
import { useMeasures } from '@features/preferences';
import { loopDirectionText, selectVariant, useOffer } from '@features/routing';
import { Notice, Text, Touchable, Wrap } from '@shared/components';
import { radius, space, themedStyles, usePalette, useTextScale } from '@shared/design';
import { durationText, t } from '@shared/i18n';

/** The screen's width that three cards need at the normal text size. */
const ROW_WIDTH = 300;
const MOST_VARIANTS = 3;
const MAX_SCALE = 1.5;

interface VariantCardProps {
  variant: Variant;
  isSelected: boolean;
  isWide: boolean;
}

const VariantCard = memo(function VariantCard({
  variant: { key, route, bearingDeg },
  isSelected,
  isWide,
}: VariantCardProps): ReactElement {
  const styles = useStyles();
  const measures = useMeasures();
  const heading = bearingDeg === undefined ? '' : loopDirectionText(route);
  const distance = measures.distance(route.distanceM);
  const gain = route.hasElevation ? `↑\u00a0${measures.height(route.gainM)}` : t('common.noElevation');
  const time = durationText(route.durationS);
  const details = [time, gain, heading].filter(Boolean);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[t('routeReady.variant', { key }), heading, distance, gain, time].filter(Boolean).join(', ')}
      onPress={() => selectVariant(key)}
      style={[styles.card, isWide && styles.wide, isSelected && styles.selected]}
    >
      <View style={[styles.badge, isSelected && styles.badgeSelected]}>
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} maxScale={MAX_SCALE}>
          {key}
        </Text>
      </View>
      <View style={isWide ? styles.beside : styles.below}>
        <Text variant="heading" maxScale={MAX_SCALE}>
          {distance}
        </Text>
        {(isWide ? [details.join(' · ')] : details).map((line) => (
          <Text
            key={line}
            variant="note"
            color="textMuted"
            maxScale={MAX_SCALE}
            style={!isWide && styles.centred}
          >
            {line}
          </Text>
        ))}
      </View>
    </Touchable>
  );
});

export function VariantCards(): ReactElement {
  const styles = useStyles();
  const { variants, selectedKey, isSearching, notice } = useOffer();
  const palette = usePalette();
  const isWide = useWindowDimensions().width < ROW_WIDTH * useTextScale();
  const awaited = isSearching ? MOST_VARIANTS - variants.length : 0;
  return (
    <>
      <Wrap role="radiogroup" aria-label={t('routeReady.title')} style={styles.cards}>
        {variants.map((variant) => (
          <VariantCard
            key={variant.key}
            variant={variant}
            isSelected={variant.key === selectedKey}
            isWide={isWide}
          />
        ))}
        {/* It holds the room of those to come, so that nothing moves under the rider's finger. */}
        {awaited > 0 ? (
          <View style={[styles.card, styles.awaited, { flexGrow: awaited }, isWide && styles.wide]}>
            <ActivityIndicator color={palette.primary} aria-hidden />
            <Text
              variant="caption"
              color="textMuted"
              maxScale={MAX_SCALE}
              style={isWide ? styles.beside : styles.centred}
            >
              {t('routeReady.searching')}
            </Text>
          </View>
        ) : null}
      </Wrap>
      {notice ? <Notice text={notice} /> : null}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  cards: { alignItems: 'stretch' },
  card: {
    flexGrow: 1,
    flexBasis: 0,
    gap: space.xs,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  wide: { flexBasis: '100%', flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  awaited: { justifyContent: 'center', borderStyle: 'dashed', backgroundColor: palette.page },
  below: { alignItems: 'center' },
  beside: { flex: 1 },
  centred: { textAlign: 'center' },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  badge: {
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
  },
  badgeSelected: { backgroundColor: palette.primary },
}));
