import type { ReactNode } from 'react';

import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

export const SETTING_ICON_SIZE = 30;

interface SettingRowProps {
  icon: IconName;
  title: string;
  value?: string;
  onPress: () => void;
}

export function SettingRow({ icon, ...rowProps }: SettingRowProps): ReactNode {
  return (
    <ListRow hasChevron leading={<IconTile icon={icon} size={SETTING_ICON_SIZE} />} {...rowProps} />
  );
}
