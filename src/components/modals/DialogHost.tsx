import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { DialogContext, type RegisterDialog } from '@/contexts/DialogContext';

/**
 * Shows dialogs above `children`, and hides `children` from TalkBack while one is open. Paper's
 * `Modal` contains the screen reader's focus only on iOS.
 */
export function DialogHost({ children }: PropsWithChildren): ReactElement {
  const [dialogCount, setDialogCount] = useState(0);

  const registerDialog = useCallback<RegisterDialog>(() => {
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, []);

  return (
    <DialogContext value={registerDialog}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={dialogCount > 0} style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
