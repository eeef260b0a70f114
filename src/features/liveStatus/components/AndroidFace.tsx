import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';

import { lightPalette } from '@shared/design/palette';
import type { RideGlance } from '@shared/ports';

import { faceOf, headlineWithArrow } from '../services/face.utils';

const ground = lightPalette.cue as HexColor;
const ink = lightPalette.white as HexColor;

interface AndroidFaceProps {
  glance: RideGlance | null;
}

/** Drawn to a bitmap outside React, so it can use no hooks. */
export function AndroidFace({ glance }: AndroidFaceProps): ReactElement {
  const { headline, detail, figures, url, buttonLabel, buttonUrl } = faceOf(glance);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={[headline, detail, figures].filter(Boolean).join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        padding: 16,
        borderRadius: 20,
        backgroundColor: ground,
      }}
    >
      <FlexWidget style={{ flex: 1, width: 0, marginRight: 12 }}>
        <TextWidget
          text={glance ? headlineWithArrow(glance) : headline}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 26, fontWeight: 'bold', color: ink }}
        />
        <TextWidget text={detail} maxLines={2} truncate="END" style={{ fontSize: 16, color: ink }} />
        <TextWidget text={figures} maxLines={1} truncate="END" style={{ fontSize: 14, color: ink }} />
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: buttonUrl }}
        accessibilityLabel={buttonLabel}
        style={{
          height: 48,
          justifyContent: 'center',
          paddingHorizontal: 16,
          borderRadius: 24,
          backgroundColor: ink,
        }}
      >
        <TextWidget text={buttonLabel} style={{ fontSize: 16, fontWeight: 'bold', color: ground }} />
      </FlexWidget>
    </FlexWidget>
  );
}
