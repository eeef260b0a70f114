import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { POI_CATEGORIES } from '@core/model';
import { Chip } from '@shared/components';
import { space } from '@shared/design';

import { CATEGORY_LOOKS, categoryText } from '../config/categoryLooks';
import { toggleCategory, usePlaceChoice } from '../store/placeChoiceStore';

interface CategoryChipsProps {
  isLarge: boolean;
}

export function CategoryChips({ isLarge }: CategoryChipsProps): ReactElement {
  const chosen = usePlaceChoice((choice) => choice.categories);
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.chips}>
      {POI_CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="checkbox"
          label={categoryText(category)}
          icon={CATEGORY_LOOKS[category].icon}
          isSelected={chosen.includes(category)}
          isLarge={isLarge}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
