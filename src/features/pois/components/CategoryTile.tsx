import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PoiCategory } from '@core/model';
import { Icon } from '@shared/components';
import { radius, space, usePalette } from '@shared/design';

import { CATEGORY_LOOKS } from '../config/categoryLooks';

interface CategoryTileProps {
  category: PoiCategory;
}

export function CategoryTile({ category }: CategoryTileProps): ReactElement {
  const { icon, color } = CATEGORY_LOOKS[category];
  return (
    <View style={[styles.tile, { backgroundColor: usePalette()[color] }]}>
      <Icon name={icon} color="white" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: space.sm, borderRadius: radius.md },
});
