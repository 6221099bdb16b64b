import { useNavigation } from '@react-navigation/native';
import type { Person } from '@stepjam/core/api/songs';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { block } from '../api/community.ts';
import { usePersonName } from '../i18n/usePersonName.ts';
import type { Routes } from '../navigation/routes.ts';
import type { MenuItem } from '../ui/prompts/MenuSheet.tsx';
import { usePrompts } from '../ui/prompts/PromptHost.tsx';
import { showToast } from '../ui/toast.tsx';
import { useFailureToast } from '../ui/useFailureToast.ts';
import { useAccount } from './useAccount.ts';

interface ReportAndBlock {
  reportItem: (target: Routes['Report']) => MenuItem;
  /** To report someone and to block them. */
  personItems: (person: Person) => MenuItem[];
}

/** Items for any menu that is about another person, or something that they made. */
export function useReportAndBlock(): ReportAndBlock {
  const { t } = useTranslation('community');
  const nameOf = usePersonName();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const { http, queryClient } = useAccount();
  const showFailure = useFailureToast();

  function reportItem(target: Routes['Report']): MenuItem {
    return {
      icon: Flag,
      label: t(`report.actions.${target.kind}`),
      onPress: () => navigation.navigate('Report', target),
    };
  }

  function askToBlock(userId: string, name: string): void {
    function finish(): void {
      // Their things, and they themselves, may be in any list.
      void queryClient.invalidateQueries();
      showToast(t('block.done', { name }));
    }

    confirm({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      destructive: true,
      onConfirm: () => void block(http, userId).match(finish, showFailure),
    });
  }

  function personItems(person: Person): MenuItem[] {
    const { id } = person;
    const name = nameOf(person);

    return [
      reportItem({ kind: 'person', id, name }),
      {
        icon: Ban,
        label: t('block.action', { name }),
        destructive: true,
        onPress: () => askToBlock(id, name),
      },
    ];
  }

  return { reportItem, personItems };
}
