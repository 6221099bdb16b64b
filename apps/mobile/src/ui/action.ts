/** A labelled thing to do, offered by a banner, a toast, a menu or an empty screen. */
export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}
