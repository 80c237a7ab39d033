import type { ReactElement } from 'react';
import { View } from 'react-native';

interface AppLogoProps {
  size?: number;
}

export function AppLogo({ size = 88 }: AppLogoProps): ReactElement {
  return <View style={{ width: size, height: size }} />;
}
