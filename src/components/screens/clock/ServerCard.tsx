import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { TouchTarget } from '@/components/forms/TouchTarget';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { GAP, GUTTER } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useSetting } from '@/hooks/useSetting';
import type { ServerInfo } from '@/models/ServerInfo';

interface ServerCardProps {
  serverInfo: ServerInfo | null;
  onPress(): void;
}

export function ServerCard({ serverInfo, onPress }: ServerCardProps): ReactElement {
  const { colors } = useAppTheme();
  const server = useSetting('server');

  return (
    <SurfaceCard isFlush>
      <TouchTarget accessibilityHint="Opens server details" onPress={onPress}>
        <View style={styles.row}>
          <Icon source="server-network" size={22} color={colors.primary} />
          <Text
            variant="titleMedium"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.server}
          >
            {server}
          </Text>
          {serverInfo && (
            <SecondaryText maxFontSizeMultiplier={1.3}>Stratum {serverInfo.stratum}</SecondaryText>
          )}
          <Icon source="chevron-right" size={22} color={colors.onSurfaceVariant} />
        </View>
      </TouchTarget>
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
