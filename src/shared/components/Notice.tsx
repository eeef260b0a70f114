import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PaletteColor, radius, space, target, useHasLargeText, usePalette } from '@shared/design';

import { announce } from './announce';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type NoticeTone = 'info' | 'caution' | 'error';

const TONES: Record<NoticeTone, { ground: PaletteColor; ink: PaletteColor; icon: IconName }> = {
  info: { ground: 'accentTint', ink: 'accent', icon: 'information-outline' },
  caution: { ground: 'cautionTint', ink: 'text', icon: 'alert-outline' },
  error: { ground: 'dangerTint', ink: 'danger', icon: 'alert-circle-outline' },
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  text: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: Action;
}

export function Notice({ text, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const palette = usePalette();
  const { ground, ink, icon: toneIcon } = TONES[tone];
  useEffect(() => {
    if (tone === 'error') announce(text);
  }, [tone, text]);
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: palette[ground] }]}>
      <View style={styles.message}>
        {useHasLargeText() ? null : <Icon name={icon ?? toneIcon} size={20} color={ink} />}
        <Text variant="label" color={ink} style={styles.text}>
          {text}
        </Text>
      </View>
      {action ? <Button variant="text" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', borderRadius: radius.md },
  message: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  action: { minHeight: target.riding, paddingHorizontal: space.md },
  text: { flex: 1 },
});
