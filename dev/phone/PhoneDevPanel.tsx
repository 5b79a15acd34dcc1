import { type ReactElement, useState } from 'react';
import { Alert, Button, Modal, ScrollView, StyleSheet, Text } from 'react-native';

import { BILLING_OUTCOME_LABELS } from '../billing-labels';
import { BILLING_OUTCOMES, type BillingOutcome } from '../billing.fake';

import { makeReminderDueInOneMinute, phoneServices, setBillingOutcome } from './phone-services';

interface PhoneDevPanelProps {
  onLoadSample: () => void;
  onClose: () => void;
}

async function moveReminder(): Promise<void> {
  const title = await makeReminderDueInOneMinute();
  Alert.alert(title === null ? 'No notification is pending' : `“${title}” is due in one minute`);
}

export function PhoneDevPanel({ onLoadSample, onClose }: PhoneDevPanelProps): ReactElement {
  const [selectedOutcome, setSelectedOutcome] = useState(phoneServices.billing.outcome);

  function selectOutcome(outcome: BillingOutcome): void {
    setBillingOutcome(outcome);
    setSelectedOutcome(outcome);
  }

  return (
    <Modal animationType="slide" presentationStyle="pageSheet" onRequestClose={onClose}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <Text style={styles.heading}>Dev panel</Text>
        <Button title="Make a reminder due in one minute" onPress={moveReminder} />
        <Button title="Add sample data" onPress={onLoadSample} />
        <Button title="Close" onPress={onClose} />
        <Text style={styles.heading}>Billing outcome</Text>
        {BILLING_OUTCOMES.map((outcome) => (
          <Button
            key={outcome}
            title={`${outcome === selectedOutcome ? '✓ ' : ''}${BILLING_OUTCOME_LABELS[outcome]}`}
            onPress={() => selectOutcome(outcome)}
          />
        ))}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#F5F2EC' },
  content: { gap: 8, paddingHorizontal: 16, paddingVertical: 48 },
  heading: { marginTop: 16, color: '#1D1B18', fontSize: 20, fontWeight: '600' },
});
