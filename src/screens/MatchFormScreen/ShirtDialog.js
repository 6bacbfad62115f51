import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { AppDialog, CancelButton } from '../../components/AppDialog';
import { ShirtIcon } from '../../components/ShirtIcon';
import { SHIRT_COLOURS } from '../../match/constants';
import { limitedTextScale, RADII } from '../../theme/metrics';

export function ShirtDialog({ title, selectedColour, onSelect, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderOption(colour) {
    const isSelected = colour === selectedColour;
    return (
      <TouchableRipple
        key={colour}
        role="radio"
        aria-label={t(`shirts.${colour}`)}
        aria-checked={isSelected}
        borderless
        style={[styles.option, isSelected && { backgroundColor: colors.tonal }]}
        onPress={() => {
          onClose();
          onSelect(colour);
        }}
      >
        <View style={styles.optionContent}>
          <ShirtIcon colour={colour} size={40} />
          <Text
            variant={isSelected ? 'labelMedium' : 'bodySmall'}
            style={styles.name}
            {...limitedTextScale}
          >
            {t(`shirts.${colour}`)}
          </Text>
        </View>
      </TouchableRipple>
    );
  }

  return (
    <AppDialog title={title} onDismiss={onClose} actions={<CancelButton onPress={onClose} />}>
      <View role="radiogroup" style={styles.grid}>
        {SHIRT_COLOURS.map(renderOption)}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { width: '33.3%', borderRadius: RADII.field },
  optionContent: { alignItems: 'center', gap: 4, paddingVertical: 10 },
  name: { textAlign: 'center' },
});
