import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * TalkBack announces each change of the content. `aria-live` alone does not stop React Native from
 * flattening the view, which would remove the region.
 */
export function LiveRegion(viewProps: ViewProps): ReactElement {
  return <View {...viewProps} aria-live="polite" collapsable={false} />;
}
