import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Profile, PROFILES } from '@core/model';
import { Button, Chip, type IconName, Segments, Wrap } from '@shared/components';
import { space } from '@shared/design';
import { profileText, t } from '@shared/i18n';

const MAIN_ICONS: Partial<Record<Profile, IconName>> = {
  trekking: 'bike',
  safety: 'shield-check-outline',
  gravel: 'pine-tree',
  fastbike: 'bike-fast',
};

const MAIN = PROFILES.filter((name) => MAIN_ICONS[name]);
const FURTHER = PROFILES.filter((name) => !MAIN_ICONS[name]);

interface ProfilePickerProps {
  profile: Profile;
  onChange: (profile: Profile) => void;
}

/** Ends a card, whose lower padding its last button takes. */
export function ProfilePicker({ profile, onChange }: ProfilePickerProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const further = FURTHER.filter((name) => showsAll || name === profile);
  return (
    <View style={styles.picker}>
      <Segments
        label={t('planner.profile')}
        options={MAIN.map((value) => ({ value, label: profileText(value), icon: MAIN_ICONS[value] }))}
        value={profile}
        onChange={onChange}
        minWidth={62}
      />
      {further.length > 0 ? (
        <Wrap style={styles.further}>
          {further.map((name) => (
            <Chip
              key={name}
              label={profileText(name)}
              isSelected={name === profile}
              onPress={() => onChange(name)}
            />
          ))}
        </Wrap>
      ) : null}
      <Button
        variant="text"
        icon={showsAll ? 'chevron-up' : 'chevron-down'}
        label={t(showsAll ? 'planner.fewerProfiles' : 'planner.moreProfiles')}
        onPress={() => setShowsAll(!showsAll)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs, marginBottom: -space.md },
  further: { paddingTop: space.sm },
});
