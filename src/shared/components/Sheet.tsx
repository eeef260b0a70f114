import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadow, space, themedStyles } from '@shared/design';
import { useAndroidBack } from '@shared/hooks';
import { t } from '@shared/i18n';

import { Deferred } from './Deferred';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Its share of the screen's height: the most that it takes, or with a list, where it opens. */
  heightPct?: number;
  /** The child is one of the bottom sheet's own lists, which scrolls itself. */
  holdsList?: boolean;
  children: ReactNode;
}

// The library takes its handle as a component, which must stay the same one for a tap on it to survive a render.
const Heading = createContext({ title: '', onClose: (): void => undefined });

function SheetHeader(): ReactElement {
  const styles = useStyles();
  const { title, onClose } = useContext(Heading);
  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <Text variant="heading" role="heading" maxScale={1.5} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} isLarge />
    </View>
  );
}

/** Open for as long as it is rendered, as the last child of a view that fills the screen. */
export function Sheet({
  title,
  onClose,
  heightPct = 62,
  holdsList = false,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const topInset = top + space.sm;
  const windowHeight = useWindowDimensions().height;
  const [layerHeight, setLayerHeight] = useState<number | null>(null);
  const fullHeight = (layerHeight || windowHeight) - topInset;
  const height = Math.round((fullHeight * heightPct) / 100);
  const [restingIndex, setRestingIndex] = useState<number | null>(null);
  useAndroidBack(onClose);

  return (
    <View
      style={styles.layer}
      testID="sheet"
      onLayout={({ nativeEvent }) => setLayerHeight(nativeEvent.layout.height)}
    >
      {/* Its edge answers the tap while the sheet is built and measured. */}
      {restingIndex === null ? (
        <View style={[styles.sheet, styles.header, styles.edge, { height: bottom + space.xl }]}>
          <View style={styles.handle} />
        </View>
      ) : null}
      <Heading value={{ title, onClose }}>
        <Deferred>
          <BottomSheet
            snapPoints={holdsList ? [height, '100%'] : undefined}
            enableDynamicSizing={!holdsList}
            maxDynamicContentSize={height}
            // Otherwise a list could not scroll until it had risen over the map that its rows point at.
            enableContentPanningGesture={!holdsList}
            enablePanDownToClose
            topInset={topInset}
            onChange={setRestingIndex}
            onClose={onClose}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={SheetHeader}
            style={styles.sheet}
          >
            {holdsList ? (
              <View
                style={[
                  styles.list,
                  restingIndex !== 1 && { paddingBottom: Math.max(0, fullHeight - height) },
                ]}
              >
                <Deferred>{children}</Deferred>
              </View>
            ) : (
              <BottomSheetScrollView focusable>
                <View style={[styles.body, { paddingBottom: bottom + space.lg }]}>{children}</View>
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </Deferred>
      </Heading>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.surface,
    ...shadow.floating,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: palette.edge,
  },
  handle: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    width: 40,
    height: 4,
    marginLeft: -20,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  edge: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  title: { flex: 1, paddingVertical: space.sm },
  list: { flex: 1 },
  body: { gap: space.sm, paddingHorizontal: space.lg },
}));
