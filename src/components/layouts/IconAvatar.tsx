import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface IconAvatarProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconAvatar({ icon, tone = 'primary', size = 40 }: IconAvatarProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Avatar.Icon
      icon={icon}
      size={size}
      color={colors[tone]}
      style={{ backgroundColor: colors[`${tone}Container`] }}
    />
  );
}
