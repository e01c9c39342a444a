import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { DialFrame } from '@/components/clock/DialFrame';
import { Hero } from '@/components/layouts/Hero';
import { GUTTER } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

export function WelcomeHero(): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Hero style={styles.hero}>
      <DialFrame isOnBrand size={128} second={null}>
        <Icon source="check-bold" size={52} color={colors.onBrand} />
      </DialFrame>
      <Text role="heading" variant="headlineLarge" style={[styles.name, { color: colors.onBrand }]}>
        Sixpip
      </Text>
      <Text variant="bodyLarge" style={[styles.tagline, { color: colors.onBrandVariant }]}>
        The exact time, on your phone.
      </Text>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: 24, paddingHorizontal: GUTTER },
  name: { marginTop: 8 },
  tagline: { textAlign: 'center', marginBottom: 8 },
});
