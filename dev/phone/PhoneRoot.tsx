import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Alert, Pressable, StyleSheet, Text, View } from 'react-native';

import { App } from '../../src/App';

import { PhoneDevPanel } from './PhoneDevPanel';
import { loadSampleData, phoneServices } from './phone-services';

export function PhoneRoot(): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [isLoadingSample, setIsLoadingSample] = useState(false);

  async function loadSample(): Promise<void> {
    setIsPanelOpen(false);
    setIsLoadingSample(true);
    await loadSampleData().catch((error: unknown) => Alert.alert('Loading failed', String(error)));
    setIsLoadingSample(false);
  }

  return (
    <View style={styles.fill}>
      {isLoadingSample ? (
        <ActivityIndicator style={styles.fill} />
      ) : (
        <App services={phoneServices} />
      )}
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Open the dev panel"
        hitSlop={10}
        style={styles.handle}
        onPress={() => setIsPanelOpen(true)}
      >
        <Text style={styles.handleText}>Dev</Text>
      </Pressable>
      {isPanelOpen && (
        <PhoneDevPanel onLoadSample={loadSample} onClose={() => setIsPanelOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: {
    position: 'absolute',
    right: 0,
    bottom: '25%',
    padding: 8,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: '#E39A1E',
  },
  handleText: { color: '#1D1B18', fontSize: 12, fontWeight: '600' },
});
