import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { SecondsDial } from '@/components/clock/SecondsDial';
import { Hero } from '@/components/layouts/Hero';
import { GUTTER } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

export function WelcomeHero(): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Hero style={styles.hero}>
      <View>
        <SecondsDial isOnBrand size={128} second={null} />
        <View style={[StyleSheet.absoluteFill, styles.markCenter]}>
          <Icon source="check-bold" size={52} color={colors.onBrand} />
        </View>
      </View>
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
  markCenter: { alignItems: 'center', justifyContent: 'center' },
  name: { marginTop: 8 },
  tagline: { textAlign: 'center', marginBottom: 8 },
});
