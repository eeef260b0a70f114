import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@shared/components';
import { radius, space, target, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { useIsCompact } from '../hooks/useIsCompact';
import type { RideNoticeContent } from '../hooks/useRideNotice';

export function RideNotice({ text, isWarning, action, onClose }: RideNoticeContent): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, isWarning && styles.warning]}>
      <Text variant="label" maxScale={isCompact ? 1.05 : 1.3} style={styles.text}>
        {text}
      </Text>
      {action ? (
        <Touchable
          label={action.label}
          disabled={action.isBusy}
          onPress={action.onPress}
          style={styles.action}
        >
          <Icon name={action.icon} size={28} color="accent" />
          {isCompact ? null : (
            <Text variant="label" color="accent" maxScale={1}>
              {action.label}
            </Text>
          )}
        </Touchable>
      ) : null}
      {onClose && !action ? (
        <IconButton icon="close" label={t('common.close')} onPress={onClose} isLarge />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: palette.accentTint,
  },
  warning: { backgroundColor: palette.cautionTint },
  text: { flex: 1, padding: space.xs, paddingLeft: space.md },
  action: {
    minWidth: target.riding,
    minHeight: target.riding,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
}));
