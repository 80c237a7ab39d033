import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_COLOURS, LOGO_PATHS } from './appLogoArtwork';

interface AppLogoProps {
  size?: number;
}

export function AppLogo({ size = 88 }: AppLogoProps): ReactElement {
  return (
    <LinearGradient
      accessible
      role="img"
      aria-label="Inkfold"
      colors={[LOGO_COLOURS.gradientStart, LOGO_COLOURS.gradientEnd]}
      style={{ width: size, height: size, borderRadius: size * 0.225 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={LOGO_PATHS.page} fill={LOGO_COLOURS.page} />
        <Path d={LOGO_PATHS.fold} fill={LOGO_COLOURS.fold} />
        <Path d={LOGO_PATHS.nib} fill={LOGO_COLOURS.nib} />
      </Svg>
    </LinearGradient>
  );
}
