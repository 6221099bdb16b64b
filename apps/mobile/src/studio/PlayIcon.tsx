import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { PlayStatus } from '../audio/types.ts';

interface Props {
  status: PlayStatus;
  color: string;
  size: number;
  filled?: boolean;
}

/** What a press would do: play or stop. A spinner shows while the sound loads. */
export function PlayIcon({ status, color, size, filled = false }: Props): ReactNode {
  if (status === 'loading') return <ActivityIndicator color={color} />;

  const Icon = status === 'stopped' ? Play : Square;
  return <Icon color={color} fill={filled ? color : 'none'} size={size} />;
}
