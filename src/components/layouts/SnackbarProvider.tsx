import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import {
  type ShowSnackbar,
  type SnackbarAction,
  SnackbarContext,
} from '@/contexts/SnackbarContext';

const DURATION_MS = 6000;
const TAB_BAR_HEIGHT = 80;

interface SnackbarMessage {
  id: number;
  text: string;
  action?: SnackbarAction;
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage>({ id: 0, text: '' });
  const [isVisible, setIsVisible] = useState(false);

  const showSnackbar = useCallback<ShowSnackbar>((text, action) => {
    setMessage(({ id }) => ({ id: id + 1, text, action }));
    setIsVisible(true);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar
        key={message.id}
        visible={isVisible}
        action={message.action && { ...message.action, contentStyle: styles.action }}
        duration={DURATION_MS}
        onDismiss={() => setIsVisible(false)}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        {message.text}
      </Snackbar>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT, maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  snackbar: { borderRadius: RADIUS },
  action: { minHeight: MIN_TOUCH_TARGET },
});
