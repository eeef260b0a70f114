import type { ReactElement } from 'react';
import { View } from 'react-native';

import { space, themedStyles } from '@shared/design';

/** Between the rows of a long list. */
export function RowDivider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles((palette) => ({
  line: { height: 1, marginVertical: space.xs, backgroundColor: palette.border },
}));
