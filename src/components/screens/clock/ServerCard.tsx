import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { SecondaryText } from '@/components/layouts/SecondaryText';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { GAP, GUTTER } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useSetting } from '@/hooks/useSetting';
import { useTapFeedback } from '@/hooks/useTapFeedback';
import type { ServerInfo } from '@/models/ServerInfo';

interface ServerCardProps {
  serverInfo: ServerInfo | null;
  onPress(): void;
}

export function ServerCard({ serverInfo, onPress }: ServerCardProps): ReactElement {
  const { colors } = useAppTheme();
  const server = useSetting('server');
  const handlePress = useTapFeedback(onPress);

  return (
    <SurfaceCard isFlush>
      <TouchableRipple role="button" accessibilityHint="Opens server details" onPress={handlePress}>
        <View style={styles.row}>
          <Icon source="server-network" size={22} color={colors.primary} />
          <Text variant="titleMedium" style={styles.server}>
            {server}
          </Text>
          {serverInfo && (
            <SecondaryText maxFontSizeMultiplier={1.3}>Stratum {serverInfo.stratum}</SecondaryText>
          )}
          <Icon source="chevron-right" size={22} color={colors.onSurfaceVariant} />
        </View>
      </TouchableRipple>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 52,
    paddingLeft: GUTTER,
    paddingRight: 10,
    paddingVertical: 8,
  },
  server: { flex: 1, minWidth: 0 },
});
