import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadow, SHORT_WINDOW, space, target, themedStyles, useHasLargeText } from '@shared/design';
import { t } from '@shared/i18n';

import { Button, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './Notice';
import { Text } from './Text';
import { Wrap } from './Wrap';

interface DialogAction extends Action {
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isBusy?: boolean;
}

interface DialogProps {
  title: string;
  icon?: IconName;
  message?: string;
  /** They follow the button that dismisses. */
  actions?: DialogAction[];
  onDismiss: () => void;
  dismissLabel?: string;
  children?: ReactNode;
}

/** Open for as long as it is rendered. A tap beside it does nothing, so typed text is never lost that way. */
export function Dialog({
  title,
  icon,
  message,
  actions = [],
  onDismiss,
  dismissLabel = t('common.cancel'),
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const isTight = useWindowDimensions().height < SHORT_WINDOW || hasLargeText;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.dialog,
            isTight && styles.tight,
            { marginTop: top + space.lg, marginBottom: bottom + space.lg },
          ]}
        >
          <ScrollView
            style={styles.scroller}
            contentContainerStyle={styles.body}
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            tabIndex={0}
          >
            {icon && !isTight ? (
              <View style={styles.circle}>
                <Icon name={icon} size={28} color="primary" />
              </View>
            ) : null}
            <Text variant="heading" role="heading" maxScale={1.5}>
              {title}
            </Text>
            {message ? (
              <Text color="textMuted" maxScale={1.6}>
                {message}
              </Text>
            ) : null}
            {children}
          </ScrollView>
          <Wrap>
            <Button label={dismissLabel} variant="neutral" onPress={onDismiss} style={styles.action} />
            {actions.map((action) => (
              <Button key={action.label} style={styles.action} {...action} />
            ))}
          </Wrap>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.surface,
    ...shadow.floating,
  },
  tight: { padding: space.lg },
  // A browser puts the focus here when the dialog opens, and would draw a frame around the text.
  scroller: { outlineStyle: 'solid', outlineWidth: 0 },
  circle: {
    alignSelf: 'flex-start',
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.primaryTint,
  },
  body: { gap: space.md },
  action: { flexGrow: 1, flexShrink: 1, minHeight: target.riding },
}));
