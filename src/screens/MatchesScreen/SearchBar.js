import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppBar, AppBarAction } from '../../components/AppBar';
import { useBackInterception } from '../../hooks/useBackInterception';
import { TYPEFACES } from '../../theme/fonts';
import { limitedTextScale, RADII, TOUCH_TARGET } from '../../theme/metrics';

/** Closing the bar calls `onChangeQuery(null)`. */
export function SearchBar({ query, onChangeQuery }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const closeSearch = useCallback(() => onChangeQuery(null), [onChangeQuery]);
  useBackInterception(closeSearch);

  return (
    <AppBar
      leading={
        <AppBarAction icon="arrow-left" label={t('matches.closeSearch')} onPress={closeSearch} />
      }
      title={
        <TextInput
          role="searchbox"
          aria-label={t('matches.search')}
          placeholder={t('matches.search')}
          placeholderTextColor={colors.secondaryText}
          value={query}
          onChangeText={onChangeQuery}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          style={[styles.input, { color: colors.text, backgroundColor: colors.background }]}
          {...limitedTextScale}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPEFACES.regular,
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET - 4,
    marginLeft: 4,
    marginRight: 8,
    paddingHorizontal: 18,
    borderRadius: RADII.pill,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
