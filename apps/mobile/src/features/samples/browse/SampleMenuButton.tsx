import { useNavigation } from '@react-navigation/native';
import type { Sample } from '@stepjam/core/api/samples';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../account/useAccount.ts';
import { useReportAndBlock } from '../../../account/useReportAndBlock.ts';
import { deleteSample, updateSample } from '../../../api/samples.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import type { MenuItem } from '../../../ui/prompts/MenuSheet.tsx';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import { useFailureToast } from '../../../ui/useFailureToast.ts';
import { forgetSample, rememberSample } from '../useMySamples.ts';

export function SampleMenuButton({ sample }: { sample: Sample }): ReactNode {
  const { t } = useTranslation('samples');
  const { openMenu } = usePrompts();
  const { user } = useAccount();
  const ownerItems = useOwnerItems(sample);
  const listenerItems = useListenerItems(sample);
  const items = sample.ownerId === user.id ? ownerItems : listenerItems;

  return (
    <IconButton
      icon={Ellipsis}
      color="quiet"
      label={t('row.options', { name: sample.name })}
      onPress={() => openMenu({ title: sample.name, items })}
    />
  );
}

function useListenerItems({ id, name, ownerId, ownerName }: Sample): MenuItem[] {
  const { reportItem, personItems } = useReportAndBlock();
  const report = reportItem({ kind: 'sample', id, name });
  if (ownerId === null || ownerName === null) return [report];

  return [report, ...personItems({ id: ownerId, displayName: ownerName })];
}

function useOwnerItems({ id, name, shared }: Sample): MenuItem[] {
  const { t } = useTranslation(['samples', 'common']);
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const { http, queryClient } = useAccount();
  const showFailure = useFailureToast();

  function setShared(isShared: boolean): void {
    void updateSample(http, id, { shared: isShared }).match(
      (saved) => rememberSample(queryClient, saved),
      showFailure,
    );
  }

  function askToDelete(): void {
    confirm({
      title: t('menu.deleteTitle', { name }),
      message: t('menu.keepsPlaying'),
      confirmLabel: t('common:delete'),
      destructive: true,
      onConfirm: () =>
        void deleteSample(http, id).match(() => forgetSample(queryClient, id), showFailure),
    });
  }

  return [
    {
      icon: Pencil,
      label: t('menu.edit'),
      onPress: () => navigation.navigate('EditSample', { sampleId: id }),
    },
    shared
      ? {
          icon: Lock,
          label: t('menu.unshare'),
          detail: t('menu.keepsPlaying'),
          onPress: () => setShared(false),
        }
      : {
          icon: Globe,
          label: t('menu.share'),
          detail: t('form.sharedDetail'),
          onPress: () => setShared(true),
        },
    { icon: Trash, label: t('menu.delete'), destructive: true, onPress: askToDelete },
  ];
}
