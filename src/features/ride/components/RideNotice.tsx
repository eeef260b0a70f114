import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Text } from '@shared/components';
import { radius, shadow, space, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import type { RideNoticeContent } from '../hooks/useRideNotice';

/** Unlike a toast, it never covers the figures. */
export function RideNotice({ text, action, onClose }: RideNoticeContent): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={styles.notice}>
      <Text variant="label" maxScale={1.2} style={styles.text}>
        {text}
      </Text>
      {action ? <Button variant="text" isLarge style={styles.action} {...action} /> : null}
      {onClose && !action ? (
        <IconButton icon="close" label={t('common.close')} onPress={onClose} isLarge />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    ...shadow.floating,
  },
  text: { flex: 1, paddingLeft: space.md, paddingVertical: space.sm },
  action: { maxWidth: '50%', paddingHorizontal: space.md },
}));
