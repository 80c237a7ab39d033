import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ButtonAction } from '../../components/AppButton';
import { Banner } from '../../components/Banner';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { ExchangeResult } from '../../services/exchange/exchangeState';
import { describeResult } from './describeResult';
import { SkippedItemList } from './SkippedItemList';

export function ExchangeResultView({ result }: { result: ExchangeResult }): ReactElement {
  const { exchange } = useServices();
  const navigation = useNavigation();
  const runAction = useActionRunner();

  function getAction(): ButtonAction | undefined {
    if (result.type === 'exportLocked') {
      return {
        label: 'Export without them',
        onPress: () => runAction(() => exchange.exportNotes({ omitsPrivateNotes: true })),
      };
    }
    if (result.type === 'import' && result.report.noteCounts.active > 0) {
      return {
        label: 'View notes',
        onPress: () => navigation.navigate('Tabs', { screen: 'Notes' }, { pop: true }),
      };
    }
    return undefined;
  }

  return (
    <>
      <Banner {...describeResult(result)} action={getAction()} />
      {'report' in result && <SkippedItemList items={result.report.skippedItems} />}
    </>
  );
}
