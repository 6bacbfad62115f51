import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Chip } from '../../components/Chip';
import { ShirtIcon } from '../../components/ShirtIcon';
import { suggestTeams } from '../../match/search';
import { selectKnownTeams } from '../../redux/matchesSlice';

const MAX_SUGGESTION_COUNT = 8;

/** Recent teams whose name contains what has been typed for `team`. */
export function TeamSuggestions({ values, team, onSelect }) {
  const { t } = useTranslation();
  const suggestions = suggestTeams(useSelector(selectKnownTeams), {
    query: values[`${team}Name`],
    excludedNames: [values.homeName, values.awayName],
    limit: MAX_SUGGESTION_COUNT,
  });

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.name}
          label={suggestion.name}
          accessibilityHint={t('form.recentTeams')}
          picture={<ShirtIcon colour={suggestion.colour} size={18} />}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -14, marginVertical: -5 },
  content: { gap: 8, paddingHorizontal: 14 },
});
