import {
  CloudAlertIcon,
  CloudCheckIcon,
  CloudDownloadIcon,
  CloudUploadIcon,
  type IconComponent,
  SmartphoneIcon,
} from '../../components/icons';
import type { TransferPhase } from '../../domain/media/transferDescription';
import type { ThemeColours } from '../../theme/themeColours';

export const TRANSFER_APPEARANCE: Record<
  TransferPhase,
  { icon: IconComponent; colour: keyof ThemeColours }
> = {
  local: { icon: SmartphoneIcon, colour: 'secondaryText' },
  awaitingUpload: { icon: CloudUploadIcon, colour: 'secondaryText' },
  uploading: { icon: CloudUploadIcon, colour: 'accent' },
  awaitingDownload: { icon: CloudDownloadIcon, colour: 'secondaryText' },
  downloading: { icon: CloudDownloadIcon, colour: 'accent' },
  synced: { icon: CloudCheckIcon, colour: 'success' },
  failed: { icon: CloudAlertIcon, colour: 'danger' },
};
