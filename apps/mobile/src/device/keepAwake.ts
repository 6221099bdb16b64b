import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function keepAwake(): () => void {
  // The screen stays on until every tag is released, so an export outlasts a stopped loop.
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag);

  return () => void activation.then(() => deactivateKeepAwake(tag));
}
