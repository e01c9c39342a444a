import type { ReactElement, ReactNode } from 'react';

import { ScrollScreen } from '@/components/layouts/ScrollScreen';
import { AppHeader } from '@/components/navigation/AppHeader';
import { HeaderSpinner } from '@/components/navigation/HeaderSpinner';

interface AssistLayoutProps {
  /** Shows a spinner in the app bar, where it moves no content. */
  isRefreshing?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function AssistLayout({ isRefreshing, footer, children }: AssistLayoutProps): ReactElement {
  return (
    <ScrollScreen
      header={
        <AppHeader title="Set manually" hasBackAction>
          {isRefreshing && <HeaderSpinner label="Refreshing the exact time" />}
        </AppHeader>
      }
      footer={footer}
    >
      {children}
    </ScrollScreen>
  );
}
