import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadow, space, themedStyles } from '@shared/design';
import { useAndroidBack } from '@shared/hooks';
import { t } from '@shared/i18n';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Its share of the screen's height. */
  heightPct?: number;
  /** The child is one of the bottom sheet's own lists, which scrolls itself. */
  holdsList?: boolean;
  children: ReactNode;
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
  useAndroidBack(onClose);

  return (
    <View style={styles.layer} testID="sheet">
      <BottomSheet
        snapPoints={[`${heightPct}%`, '100%']}
        topInset={top + space.sm}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={onClose}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        style={styles.sheet}
      >
        <View style={styles.handle} />
        <View style={styles.header}>
          <Text variant="heading" role="heading" maxScale={1.5} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} isLarge />
        </View>
        {holdsList ? (
          children
        ) : (
          <BottomSheetScrollView focusable>
            <View style={[styles.body, { paddingBottom: bottom + space.lg }]}>{children}</View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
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
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1 },
  body: { gap: space.sm, paddingHorizontal: space.lg },
}));
