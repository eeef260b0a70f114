import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Card, Text } from '@shared/components';
import { t } from '@shared/i18n';

export function WidgetHelp(): ReactElement {
  const system = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);
  return (
    <Card title={t('settings.widgets')}>
      <Text variant="note" color="textMuted">
        {t(`settings.widgetHelp.${system}`)}
      </Text>
      {system === 'web' ? null : (
        <Text variant="note" color="textMuted">
          {t('settings.shortcutHelp')}
        </Text>
      )}
    </Card>
  );
}
