import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ButtonAction } from '../../components/AppButton';
import { Banner } from '../../components/Banner';
import {
  CloudIcon,
  CpuIcon,
  type IconComponent,
  LockIcon,
  MicOffIcon,
  WifiOffIcon,
} from '../../components/icons';
import type { AiErrorReason } from '../../domain/ai/aiError';
import type { EngineKind } from '../../domain/ai/engineChoice';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { AiFailure } from '../../services/ai/aiFailure';

interface AiFailureBannerProps {
  failure: AiFailure;
  /** Receives an engine if the user accepted the offer of another one. Without it there is no Retry. */
  onRetry?: (engine?: EngineKind) => void;
  /** Called before the banner opens another screen. */
  onNavigate?: () => void;
}

interface BannerOptions {
  tone: 'info' | 'warning' | 'error';
  icon?: IconComponent;
  action?: ButtonAction;
}

/** Explains a failure, with the one action that can resolve it. */
export function AiFailureBanner({
  failure,
  onRetry,
  onNavigate,
}: AiFailureBannerProps): ReactElement {
  const navigation = useNavigation();
  const { linkOpener } = useServices().adapters;
  const runAction = useActionRunner();

  function openSettings(): void {
    onNavigate?.();
    navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true });
  }

  function openSignIn(): void {
    onNavigate?.();
    navigation.navigate('Account');
  }

  const retryAction = onRetry && { label: 'Retry', onPress: () => onRetry() };
  const optionsByReason: Record<AiErrorReason | 'other', BannerOptions> = {
    offerCloud: {
      tone: 'info',
      icon: CloudIcon,
      action: onRetry && { label: 'Use cloud', onPress: () => onRetry('cloud') },
    },
    cloudNotAllowed: {
      tone: 'info',
      icon: CpuIcon,
      action: { label: 'Settings', onPress: openSettings },
    },
    signedOut: { tone: 'info', icon: CpuIcon, action: { label: 'Sign in', onPress: openSignIn } },
    privateNote: { tone: 'info', icon: LockIcon },
    emptyNote: { tone: 'info' },
    nothingToSummarise: { tone: 'info' },
    noSpeech: { tone: 'info', action: retryAction },
    tooLongToTranscribe: { tone: 'warning' },
    offline: { tone: 'warning', icon: WifiOffIcon, action: retryAction },
    modelNotReady: { tone: 'warning', action: retryAction },
    microphoneDenied: {
      tone: 'warning',
      icon: MicOffIcon,
      action: {
        label: 'Open settings',
        onPress: () => runAction(() => linkOpener.openAppSettings()),
      },
    },
    timeout: { tone: 'error', action: retryAction },
    other: { tone: 'error', action: retryAction },
  };
  return (
    <Banner
      title={failure.title}
      message={failure.message}
      {...optionsByReason[failure.reason ?? 'other']}
    />
  );
}
