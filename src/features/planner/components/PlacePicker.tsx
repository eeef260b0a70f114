import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import type { LatLon } from '@core/model';
import { useWhereabouts } from '@features/location';
import type { MapPin } from '@features/map';
import { AddressSearch } from '@features/search';
import { ListRow, RowGroup, Screen } from '@shared/components';
import { space, useHasLargeText } from '@shared/design';
import { t } from '@shared/i18n';

import { PinPicker } from './PinPicker';
import { HERE, placePoint, type PointRole } from '../services/points.utils';
import type { DraftPoint } from '../types';

interface PlacePickerProps {
  pointRole: PointRole;
  /** What is being replaced. */
  point?: DraftPoint;
  otherPins: MapPin[];
  near?: LatLon | null;
  offersHere: boolean;
  onLink?: (text: string) => void;
  onPick: (point: DraftPoint) => void;
  onClose: () => void;
}

/** Covers the screen while one point is chosen: by address, by coordinates or on the map. */
export function PlacePicker(props: PlacePickerProps): ReactElement {
  const { pointRole, point, otherPins, near, offersHere, onLink, onPick, onClose } = props;
  const [isOnMap, setOnMap] = useState(false);
  const canLocate = useWhereabouts(({ access }) => access !== 'denied' && access !== 'off');
  const hasLargeText = useHasLargeText();
  const goBack = isOnMap ? () => setOnMap(false) : onClose;

  function pick(picked: DraftPoint): void {
    onClose();
    onPick(picked);
  }

  function openLink(text: string): void {
    onClose();
    onLink?.(text);
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={pointRole.label} onRequestClose={goBack}>
      {isOnMap ? (
        <PinPicker
          pointRole={pointRole}
          initial={point?.type === 'place' ? point.place : undefined}
          otherPins={otherPins}
          near={near}
          onPick={(position) => pick(placePoint(position))}
          onBack={goBack}
        />
      ) : (
        <Screen title={pointRole.label} onBack={goBack} scrolls={false}>
          <View style={styles.body}>
            <AddressSearch
              label={t('planner.searchLabel')}
              placeholder={hasLargeText ? t('planner.searchShort') : undefined}
              initialText={point?.type === 'open' ? point.query : ''}
              near={near}
              onChoose={(address) => pick(placePoint(address))}
              onLink={onLink && openLink}
              otherWays={
                <RowGroup>
                  {offersHere && canLocate ? (
                    <ListRow
                      icon="crosshairs-gps"
                      iconColor="primary"
                      title={t('planner.here')}
                      onPress={() => pick(HERE)}
                    />
                  ) : null}
                  <ListRow
                    icon="map-marker-plus-outline"
                    iconColor="primary"
                    title={t('planner.onMap')}
                    onPress={() => setOnMap(true)}
                  />
                </RowGroup>
              }
            />
          </View>
        </Screen>
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, padding: space.md },
});
