import Copy from 'lucide-react-native/icons/copy';
import FileMusic from 'lucide-react-native/icons/file-music';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button.tsx';
import { space } from '../../../ui/theme.ts';
import type { EntryProps } from './EntryMenuButton.tsx';
import { EntryRow } from './EntryRow.tsx';
import { useSharing } from './useSharing.ts';

/** The export that has just been made, with the ways to pass it on laid out. */
export function NewExport(props: EntryProps): ReactNode {
  const { shareFile, copyLink } = useSharing(props.openSong, props.entry);

  return (
    <>
      <EntryRow {...props} />
      <View style={styles.buttons}>
        {shareFile && <Button compact icon={FileMusic} style={styles.button} {...shareFile} />}
        {copyLink && <Button compact icon={Copy} style={styles.button} {...copyLink} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.xs,
  },
  button: { flexGrow: 1 },
});
