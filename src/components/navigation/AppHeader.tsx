import type { ReactElement, ReactNode } from 'react';
import { Appbar } from 'react-native-paper';

import { MAX_HEADLINE_FONT_SCALE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppTheme } from '@/hooks/useAppTheme';

import { HeaderAction } from './HeaderAction';

interface AppHeaderProps {
  title: string;
  hasBackAction?: boolean;
  /** `HeaderAction` and `OverflowMenu` elements. */
  children?: ReactNode;
}

export function AppHeader({ title, hasBackAction, children }: AppHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();

  return (
    <Appbar.Header mode="small" style={{ backgroundColor: colors.brand }}>
      {hasBackAction && (
        <HeaderAction isLeading icon="arrow-left" label="Back" onPress={navigation.goBack} />
      )}
      <Appbar.Content
        title={title}
        color={colors.onBrand}
        titleMaxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
      />
      {children}
    </Appbar.Header>
  );
}
