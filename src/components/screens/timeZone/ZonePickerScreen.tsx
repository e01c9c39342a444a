import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Searchbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/layouts/ContentColumn';
import { AppHeader } from '@/components/navigation/AppHeader';
import { GAP, MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useZoneCatalog } from '@/hooks/useZoneCatalog';

import { ZoneList } from './ZoneList';

export function ZonePickerScreen(): ReactElement {
  const { colors } = useAppTheme();
  const { left, right } = useSafeAreaInsets();
  const catalog = useZoneCatalog();
  const [query, setQuery] = useState('');

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <AppHeader hasBackAction title="Choose a zone" />
      <View style={{ backgroundColor: colors.brand }}>
        <ContentColumn style={styles.searchColumn}>
          <Searchbar
            aria-label="Search zones"
            placeholder="City, country, CET or +5"
            placeholderTextColor={colors.onSurfaceVariant}
            clearAccessibilityLabel="Clear search"
            maxFontSizeMultiplier={1.3}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            style={[styles.searchBar, { backgroundColor: colors.surface }]}
            inputStyle={[styles.searchInput, { color: colors.onSurface }]}
          />
        </ContentColumn>
      </View>
      <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
        <View style={styles.listColumn}>
          {catalog ? (
            <ZoneList catalog={catalog} query={query} />
          ) : (
            <ActivityIndicator aria-label="Loading zones" style={styles.fill} />
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchColumn: { paddingBottom: GAP },
  searchBar: { borderRadius: RADIUS },
  searchInput: { minHeight: MIN_TOUCH_TARGET },
  listColumn: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
