import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@stepjam/core/api/auth';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton.tsx';
import { TextField } from './TextField.tsx';

export function PasswordField(
  props: Omit<ComponentProps<typeof TextField>, 'invalidText'>,
): ReactNode {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);

  return (
    <TextField
      invalidText={t('password.invalid', { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH })}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          color="quiet"
          label={t(isShown ? 'password.hide' : 'password.show')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
