import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { WEATHER_AHEAD_M } from '@core/weather';
import { useMeasures } from '@features/preferences';
import { showToast, Text, Touchable } from '@shared/components';
import { target } from '@shared/design';
import { explain, t } from '@shared/i18n';

const PROVIDER_URL = 'https://open-meteo.com/';

interface ForecastFooterProps {
  reachesEnd: boolean;
  isLarge?: boolean;
}

/** The provider's licence asks for its link beside every forecast. */
export function ForecastFooter({ reachesEnd, isLarge = false }: ForecastFooterProps): ReactElement {
  const { distance } = useMeasures();
  const handleOpen = (): void =>
    void Linking.openURL(PROVIDER_URL).catch((error) => showToast(explain(error)));
  return (
    <View>
      {reachesEnd ? null : (
        <Text variant="note" color="textMuted">
          {t('weather.stretch', { distance: distance(WEATHER_AHEAD_M) })}
        </Text>
      )}
      <Touchable
        role="link"
        label={t('weather.credit')}
        onPress={handleOpen}
        style={[styles.link, isLarge && styles.large]}
      >
        <Text variant="caption" color="accent" style={styles.underlined}>
          {t('weather.credit')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', justifyContent: 'center' },
  large: { minHeight: target.riding },
  underlined: { textDecorationLine: 'underline' },
});
