import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { Action } from '../action.ts';
import { ListRow } from '../ListRow.tsx';
import { Sheet } from '../Sheet.tsx';
import { colors, size } from '../theme.ts';
import { useAnswer } from './useAnswer.ts';

export interface MenuItem extends Action {
  icon?: LucideIcon;
  detail?: string;
  /** Given for every item of a menu that chooses one value. */
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export interface Menu {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
}

export function MenuSheet({ menu, onClose }: { menu: Menu; onClose: () => void }): ReactNode {
  const { answer, sheetProps } = useAnswer(onClose);

  return (
    <Sheet flush title={menu.title} subtitle={menu.subtitle} {...sheetProps}>
      {menu.items.map((item, index) => (
        <ListRow
          key={index}
          role={item.checked === undefined ? 'button' : 'radio'}
          aria-label={item.label}
          aria-checked={item.checked}
          accessibilityHint={item.detail}
          icon={item.icon}
          title={item.label}
          subtitle={item.detail}
          color={item.destructive ? 'danger' : 'text'}
          trailing={item.checked && <Check color={colors.accent} size={size.icon} />}
          disabled={item.disabled}
          testID={item.testID}
          onPress={() => answer(item.onPress)}
        />
      ))}
    </Sheet>
  );
}
