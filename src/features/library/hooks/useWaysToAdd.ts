import { useNavigation } from '@react-navigation/native';

import type { IconName } from '@shared/components';
import { t } from '@shared/i18n';

import { importFromPicker } from '../store/importStore';

interface WayToAdd {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function useWaysToAdd(): Record<'importing' | 'discovering', WayToAdd> {
  const navigation = useNavigation();
  return {
    importing: { icon: 'file-import-outline', label: t('library.importGpx'), onPress: importFromPicker },
    discovering: {
      icon: 'compass-outline',
      label: t('library.discover'),
      onPress: () => navigation.navigate('Discover'),
    },
  };
}
