import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondaryText } from './SecondaryText';

/** An empty or error state that fills its screen. `children` are its buttons. */
export function MessageView({ picture, title, body, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {picture}
      <Text role="heading" variant="headlineMedium" style={[styles.text, styles.title]}>
        {title}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.text}>
        {body}
      </SecondaryText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 28,
    paddingBottom: 56,
  },
  text: { maxWidth: 400, textAlign: 'center' },
  title: { marginTop: 26, marginBottom: 10 },
  actions: { minWidth: 220, marginTop: 24, gap: 8 },
});
