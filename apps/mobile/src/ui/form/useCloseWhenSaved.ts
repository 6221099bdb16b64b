import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDiscardPrompt } from './useDiscardPrompt.ts';

interface FormState {
  isChanged: boolean;
  isSaved: boolean;
}

/** Goes back once a form is saved. Until then, leaving it with changes asks first. */
export function useCloseWhenSaved({ isChanged, isSaved }: FormState): void {
  const navigation = useNavigation();

  useDiscardPrompt(isChanged && !isSaved);

  // In an effect, by which time the prompt has stood down.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
