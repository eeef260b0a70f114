import { type ReactElement, useState } from 'react';

import { type Profile, PROFILES } from '@core/model';
import { Button, Chip, type IconName, Wrap } from '@shared/components';
import { profileText, t } from '@shared/i18n';

const MAIN_ICONS: Partial<Record<Profile, IconName>> = {
  trekking: 'bike',
  safety: 'shield-check-outline',
  gravel: 'pine-tree',
  fastbike: 'bike-fast',
};

interface ProfilePickerProps {
  profile: Profile;
  onChange: (profile: Profile) => void;
}

export function ProfilePicker({ profile, onChange }: ProfilePickerProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Wrap>
      {PROFILES.filter((name) => showsAll || MAIN_ICONS[name] || name === profile).map((name) => (
        <Chip
          key={name}
          label={profileText(name)}
          icon={MAIN_ICONS[name]}
          isSelected={name === profile}
          onPress={() => onChange(name)}
        />
      ))}
      <Button
        variant="text"
        icon={showsAll ? 'chevron-up' : 'chevron-down'}
        label={t(showsAll ? 'planner.fewerProfiles' : 'planner.moreProfiles')}
        onPress={() => setShowsAll(!showsAll)}
      />
    </Wrap>
  );
}
