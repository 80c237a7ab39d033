import { type ReactElement, useState } from 'react';

import { EmptyListView } from '../../../components/EmptyListView';
import { CloudDownloadIcon, ImageOffIcon, MicIcon, VideoOffIcon } from '../../../components/icons';
import { toPercentage } from '../../../components/ProgressBar';
import type { AttachmentTransfer } from '../../../domain/media/transferDescription';
import { formatByteCount } from '../../../domain/quantityFormat';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAttachmentUri } from '../../../hooks/useAttachmentUri';
import { useServices } from '../../../hooks/useServices';
import { useTransferDescription } from '../../../hooks/useTransferDescription';
import { useAttachmentCommands } from '../useAttachmentCommands';
import { useIsRecording } from '../useIsRecording';
import { VideoPlayerView } from './VideoPlayerView';
import { ZoomableImage, type ZoomProps } from './ZoomableImage';

interface ViewerPageProps extends ZoomProps {
  transfer: AttachmentTransfer;
  isCurrent: boolean;
}

export function ViewerPage({
  transfer,
  isCurrent,
  ...zoomProps
}: ViewerPageProps): ReactElement | null {
  const { attachment } = transfer;
  const { openAttachment } = useAttachmentCommands();
  const uri = useAttachmentUri(attachment);
  const isRecording = useIsRecording();
  const [isUndecodable, setIsUndecodable] = useState(false);
  const isVideo = attachment.kind === 'video';
  const handleError = (): void => setIsUndecodable(true);

  if (uri === undefined) return null;
  if (uri === null) return <DownloadNotice transfer={transfer} />;
  if (isUndecodable) {
    return (
      <EmptyListView
        icon={isVideo ? VideoOffIcon : ImageOffIcon}
        swatch="grey"
        title={isVideo ? 'Can’t play this video' : 'Can’t show this image'}
        message="The file is damaged, or this device doesn’t support its format."
        action={{ label: 'Open in another app', onPress: () => openAttachment(attachment) }}
      />
    );
  }
  if (!isVideo) {
    return (
      <ZoomableImage label={attachment.fileName} uri={uri} onError={handleError} {...zoomProps} />
    );
  }
  if (isRecording) {
    return <EmptyListView icon={MicIcon} swatch="red" title="Stop recording to play this video" />;
  }
  return isCurrent ? (
    <VideoPlayerView uri={uri} size={zoomProps.pageSize} onError={handleError} />
  ) : null;
}

function DownloadNotice({ transfer }: { transfer: AttachmentTransfer }): ReactElement {
  const { media } = useServices();
  const runAction = useActionRunner();
  const { attachment } = transfer;
  const { text, progress } = useTransferDescription({ ...transfer, status: 'remote' });
  if (progress !== null) {
    return (
      <EmptyListView
        icon={CloudDownloadIcon}
        swatch="blue"
        title={`${text} ${toPercentage(progress)}%`}
        action={{ label: 'Cancel', onPress: () => media.transfers.cancelTransfer(attachment) }}
      />
    );
  }
  return (
    <EmptyListView
      icon={CloudDownloadIcon}
      swatch="blue"
      title="Not on this device yet"
      message={text}
      action={{
        label: `Download ${formatByteCount(attachment.sizeBytes)}`,
        onPress: () => runAction(() => media.ensureDownloaded(attachment)),
      }}
    />
  );
}
