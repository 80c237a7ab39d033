import { MenuView } from '@react-native-menu/menu';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useAppTheme } from '../../theme/useAppTheme';
import type { ActionMenuProps } from '../nativeViews';

export function NativeActionMenu({ label, actions, children }: ActionMenuProps): ReactElement {
  const { scheme } = useAppTheme();
  return (
    <MenuView
      isAnchoredToRight
      themeVariant={scheme}
      actions={actions.map((action) => ({
        id: action.title,
        title: action.title,
        image: Platform.OS === 'ios' ? action.symbolName : undefined,
        attributes: { destructive: action.isDestructive ?? false },
        state: action.isChecked ? 'on' : undefined,
      }))}
      onPressAction={({ nativeEvent }) =>
        actions.find((action) => action.title === nativeEvent.event)?.onSelect()
      }
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}
