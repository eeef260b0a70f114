import { createRef, type ReactElement } from 'react';
import { Dimensions, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastHost from 'react-native-toast-notifications';

import { radius, space, target, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { announce } from './announce';
import { IconButton } from './IconButton';
import type { Action } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 6000;
/** The library's frame keeps the width that the window had at launch. */
const MAX_WIDTH = Math.min(Dimensions.get('window').width, 440);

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
  announce(text);
  host.current?.show(text, { duration: options.isError ? 0 : SHOWN_MS, data: options });
}

interface ToastCardProps extends ToastOptions {
  text: ReactElement | string;
  onHide: () => void;
}

function ToastCard({ text, action, isError, onHide }: ToastCardProps): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * space.md;
  const ink = isError ? 'danger' : 'onInverse';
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
      <Text variant="label" color={ink} maxScale={1.5} style={styles.text}>
        {text}
      </Text>
      <View style={styles.buttons}>
        {action ? (
          <Touchable label={action.label} onPress={handleAction} style={styles.action}>
            <Text variant="strong" color={isError ? 'accent' : 'inverseAccent'} maxScale={1.5}>
              {action.label}
            </Text>
          </Touchable>
        ) : null}
        <IconButton icon="close" color={ink} label={t('common.close')} onPress={onHide} isLarge />
      </View>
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
      // A toast that is only fading could take a second tap.
      renderToast={({ open, message, data, onHide }) =>
        open ? <ToastCard text={message} onHide={onHide} {...data} /> : <View />
      }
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
    borderColor: palette.inverse,
    backgroundColor: palette.inverse,
  },
  error: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  action: {
    minHeight: target.riding,
    minWidth: target.riding,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  text: { flexGrow: 1, flexBasis: 150, padding: space.md },
}));
