import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, target, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { Deferred } from './Deferred';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { IsRiding } from './Touchable';

interface ScreenProps {
  title: string;
  onBack?: () => void;
  /** White icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False where the children fill the page themselves, as a map or a long list does. */
  scrolls?: boolean;
  /** Sheets, which cover header and footer too. */
  overlay?: ReactNode;
  /** Blue, with targets for gloves. Screens that open from it are too. */
  isRiding?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  actions,
  footer,
  scrolls = true,
  overlay,
  isRiding = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isRidden = useContext(IsRiding) || isRiding;
  return (
    <IsRiding value={isRidden}>
      <View style={styles.screen}>
        <View style={[styles.header, isRidden && styles.ridingHeader, { paddingTop: top }]}>
          {onBack ? (
            <IconButton icon="arrow-left" label={t('common.back')} color="white" onPress={onBack} />
          ) : null}
          <View style={[styles.titleBox, !onBack && styles.titleAlone]}>
            <Text variant="heading" role="heading" color="white" maxScale={1.4} numberOfLines={2}>
              {title}
            </Text>
          </View>
          {actions}
        </View>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {scrolls ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                onBack && !footer && { paddingBottom: bottom + space.lg },
              ]}
            >
              <Deferred>{children}</Deferred>
            </ScrollView>
          ) : (
            <View style={styles.fill}>
              <Deferred>{children}</Deferred>
            </View>
          )}
          {footer ? (
            <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>{footer}</View>
          ) : null}
        </KeyboardAvoidingView>
        {overlay}
      </View>
    </IsRiding>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: palette.header,
  },
  ridingHeader: { backgroundColor: palette.cue },
  titleBox: { flex: 1, minHeight: target.riding, justifyContent: 'center', paddingHorizontal: space.xs },
  titleAlone: { paddingLeft: space.md },
  content: { flexGrow: 1, gap: space.md, padding: space.md },
  footer: {
    gap: space.sm,
    padding: space.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
