import { useReducer, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { getDataCommands, getSwitchCommands, getWatchCommands } from './devCommands';

/** A tab at the left edge that opens the controls for sample data and the fakes. */
export function DevControls({ services, restartApp }) {
  const [isOpen, setIsOpen] = useState(false);
  const [, forceRender] = useReducer((count) => count + 1, 0);

  function renderCommand({ label, run }) {
    return (
      <Pressable
        key={label}
        role="button"
        style={styles.command}
        onPress={() => Promise.resolve(run()).then(forceRender)}
      >
        <Text style={styles.text}>{label}</Text>
      </Pressable>
    );
  }

  return (
    <View testID="dev-controls" style={styles.drawer}>
      {isOpen && (
        <ScrollView style={styles.panel}>
          {[
            ...getDataCommands(services, restartApp),
            ...getSwitchCommands(services),
            ...getWatchCommands(services),
          ].map(renderCommand)}
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Dev controls"
        hitSlop={8}
        style={styles.tab}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text style={styles.text}>{isOpen ? '‹' : '›'}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    top: '15%',
    bottom: '15%',
    left: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  panel: { width: 250, backgroundColor: '#111827F2' },
  command: { padding: 12 },
  tab: {
    alignSelf: 'center',
    paddingHorizontal: 3,
    paddingVertical: 16,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: '#111827AA',
  },
  text: { color: '#FFFFFF' },
});
