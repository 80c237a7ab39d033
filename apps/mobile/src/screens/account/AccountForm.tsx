import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { Banner } from '../../components/Banner';
import { ScrollScreen } from '../../components/ScrollScreen';
import { spacing } from '../../theme/tokens';
import type { FormSubmission } from './useFormSubmission';

interface AccountFormProps {
  submission: FormSubmission;
  submitLabel: string;
  isDestructive?: boolean;
  /** Buttons under the submit button. */
  secondaryActions?: ReactNode;
  children: ReactNode;
}

export function AccountForm({
  submission: { submitForm, isSubmitting, errorMessage },
  submitLabel,
  isDestructive = false,
  secondaryActions,
  children,
}: AccountFormProps): ReactElement {
  return (
    <ScrollScreen contentStyle={styles.form}>
      {children}
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <View style={styles.actions}>
        <AppButton
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        {secondaryActions}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  form: { maxWidth: 480, gap: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
