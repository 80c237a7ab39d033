import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Props for a `ConfirmationDialog`. */
export interface LeaveConfirmation {
  isOpen: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** While `isRequired`, holds back any navigation that removes the screen until the user confirms. */
export function useLeaveConfirmation(isRequired: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setPendingAction(data.action));
  if (!isRequired && pendingAction) setPendingAction(null);
  return {
    isOpen: pendingAction !== null,
    onConfirm() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    onCancel: () => setPendingAction(null),
  };
}
