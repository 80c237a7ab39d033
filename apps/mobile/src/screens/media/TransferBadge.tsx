import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { AttachmentTransfer } from '../../domain/media/transferDescription';
import { useTransferDescription } from '../../hooks/useTransferDescription';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, shadows } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { TRANSFER_APPEARANCE } from './transferAppearance';

const BADGE_SIZE = 24;
const RING_WIDTH = 2;
const RING_RADIUS = (BADGE_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** Marks the corner of a tile whose file is not yet on both this device and the server. */
export function TransferBadge({ transfer }: { transfer: AttachmentTransfer }): ReactElement | null {
  const { colours } = useAppTheme();
  const styles = useStyles();
  const { phase, text, progress } = useTransferDescription(transfer);
  if (phase === 'synced' || phase === 'local') return null;
  const { icon: Icon, colour } = TRANSFER_APPEARANCE[phase];
  return (
    <View accessible role="img" aria-label={text} style={styles.badge}>
      <Icon size={14} color={colours[colour]} />
      {progress !== null && (
        <View style={styles.ring}>
          <Svg width={BADGE_SIZE} height={BADGE_SIZE}>
            <Circle
              cx={BADGE_SIZE / 2}
              cy={BADGE_SIZE / 2}
              r={RING_RADIUS}
              fill="none"
              stroke={colours[colour]}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
            />
          </Svg>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'none',
    backgroundColor: colours.surface,
    boxShadow: shadows.raised,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
