import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { ProgressBar } from './ProgressBar';
import { SPACING, type Tone } from './tokens';

interface StatusCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** From 0 to 1. Shows a progress bar when given. */
  progress?: number;
}

export function StatusCard({ icon, tone, title, subtitle, progress }: StatusCardProps): ReactNode {
  return (
    <Card>
      <View>
        <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={subtitle} />
        {progress !== undefined && (
          <View style={styles.progress}>
            <ProgressBar label={title} fraction={progress} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
