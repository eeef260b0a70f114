import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { version } from '@root/package.json';
import { Card, Screen, Text } from '@shared/components';
import { t } from '@shared/i18n';

import { Credits } from '../components/Credits';
import { ServiceList } from '../components/ServiceList';

export function AboutScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.about.title')} onBack={navigation.goBack}>
      <Card title={t('settings.about.safety')}>
        <Text>{t('settings.about.attention')}</Text>
        <Text color="textMuted">{t('settings.about.mapData')}</Text>
        <Text color="textMuted">{t('settings.about.offline')}</Text>
      </Card>
      <Card title={t('settings.about.privacy')}>
        <Text color="textMuted">{t('settings.about.noTracking')}</Text>
      </Card>
      <ServiceList />
      <Credits />
      <Card title={t('common.appName')}>
        <Text color="textMuted">{t('settings.about.version', { version })}</Text>
      </Card>
    </Screen>
  );
}
