import type { ReactElement } from 'react';

import { EmptyListView } from './EmptyListView';
import { type IconComponent, TriangleAlertIcon } from './icons';

interface ErrorViewProps {
  message: string;
  title?: string;
  icon?: IconComponent;
  onRetry: () => void;
}

export function ErrorView({
  message,
  title = 'Something went wrong',
  icon = TriangleAlertIcon,
  onRetry,
}: ErrorViewProps): ReactElement {
  return (
    <EmptyListView
      icon={icon}
      swatch="red"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
