import { createRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastHost from 'react-native-toast-notifications';

import { radius, shadow, space, target, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { Button } from './Button';
import { IconButton } from './IconButton';
import type { Action } from './Notice';
import { Text } from './Text';

const SHOWN_MS = 6000;

const host = createRef<ToastHost>();

interface ToastOptions {
  action?: Action;
  /** Stays until the rider acts on it or closes it. */
  isError?: boolean;
}

export const hideToast = (): void => host.current?.hideAll();

/** Replaces the toast that is showing. */
export function showToast(text: string, options: ToastOptions = {}): void {
  hideToast();
  host.current?.show(text, { duration: options.isError ? 0 : SHOWN_MS, data: options });
}

interface ToastCardProps extends ToastOptions {
  text: ReactElement | string;
  onHide: () => void;
}

function ToastCard({ text, action, isError, onHide }: ToastCardProps): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width - 2 * space.md, 420);
  const handleAction = (): void => {
    onHide();
    action?.onPress();
  };
  return (
    <View
      testID="toast"
      role="alert"
      aria-live="polite"
      style={[styles.toast, isError && styles.error, { width }]}
    >
      <Text variant="label" color={isError ? 'danger' : 'text'} maxScale={1.5} style={styles.text}>
        {text}
      </Text>
      {action ? <Button variant="text" label={action.label} onPress={handleAction} /> : null}
      <IconButton icon="close" label={t('common.close')} onPress={onHide} />
    </View>
  );
}

export function Toasts(): ReactElement {
  // Clear of the tab bar and of pinned buttons.
  const offset = useSafeAreaInsets().bottom + target.riding + space.xxl;
  return (
    <ToastHost
      ref={host}
      placement="bottom"
      offset={offset}
      swipeEnabled={false}
      renderToast={({ message, data, onHide }) => <ToastCard text={message} onHide={onHide} {...data} />}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    ...shadow.floating,
  },
  error: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
  text: { flexGrow: 1, flexBasis: 150, padding: space.md },
}));
