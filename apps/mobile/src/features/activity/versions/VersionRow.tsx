import { useNavigation } from '@react-navigation/native';
import type { SavedVersion } from '@stepjam/core/api/history';
import type { ReactNode } from 'react';

import { ListRow } from '../../../ui/ListRow.tsx';
import { BeatTile } from '../../../ui/pictures/BeatTile.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useVersionText } from './useVersionText.ts';

export function VersionRow({
  songId,
  version,
}: {
  songId: string;
  version: SavedVersion;
}): ReactNode {
  const navigation = useNavigation();
  const { title, facts } = useVersionText(version);

  return (
    <ListRow
      aria-label={`${title}. ${facts}`}
      leading={<BeatTile tracks={version.thumbnail} />}
      title={<Text variant={version.reason === 'named' ? 'strong' : 'body'}>{title}</Text>}
      subtitle={facts}
      chevron
      onPress={() => navigation.navigate('Version', { songId, versionId: version.id })}
    />
  );
}
