import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { XIcon } from '../../components/icons';
import { TabScreenHeader } from '../../components/TabScreenHeader';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ToastHost } from '../shell/ToastHost';
import { WidgetNoteChooser } from './WidgetNoteChooser';

interface WidgetConfigurationScreenProps {
  widgetId: number;
  onFinish(result: 'ok' | 'cancel'): void;
}

/** Android's launcher opens this screen in an activity of its own, outside the navigator. */
export function WidgetConfigurationScreen({
  widgetId,
  onFinish,
}: WidgetConfigurationScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <TabScreenHeader title="Choose a note">
        <IconButton
          icon={XIcon}
          label="Cancel"
          variant="surface"
          onPress={() => onFinish('cancel')}
        />
      </TabScreenHeader>
      <WidgetNoteChooser widgetId={widgetId} onChosen={() => onFinish('ok')} />
      <ToastHost />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
}));
