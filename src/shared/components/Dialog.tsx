import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadow, space, target, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { Button, type ButtonVariant } from './Button';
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
  message,
  actions = [],
  onDismiss,
  dismissLabel = t('common.cancel'),
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.dialog, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}>
          <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled" tabIndex={0}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message ? <Text color="textMuted">{message}</Text> : null}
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
    backgroundColor: palette.surface,
    ...shadow.floating,
  },
  body: { gap: space.md },
  action: { flexGrow: 1, flexShrink: 1, minHeight: target.riding },
}));
