import { nicknameSchema } from '@earmark/contract/account';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { NameDialog } from '@/components/NameDialog';

import { useAccount, useAccountApi, useSessionManager } from './use-session';

export function ProfileSection() {
  const { user } = useAccount();
  const accountApi = useAccountApi();
  const sessionManager = useSessionManager();
  const [isEditingNickname, setIsEditingNickname] = useState(false);

  // Adopts changes made on another phone. Offline, the stored profile stays on screen.
  useQuery({
    queryKey: ['user'],
    async queryFn() {
      const currentUser = await accountApi.getUser();
      await sessionManager.updateUser(currentUser);
      return currentUser;
    },
  });

  async function saveNickname(nickname: string) {
    await sessionManager.updateUser(await accountApi.changeNickname(nickname));
  }

  return (
    <>
      <GroupedSection header="Account">
        <GroupedRow
          icon="person"
          title="Nickname"
          value={user.nickname}
          chevron
          onPress={() => setIsEditingNickname(true)}
        />
        <GroupedRow
          icon="mail"
          title="E-mail"
          value={user.email}
          chevron
          onPress={() => router.push('/change-email')}
        />
      </GroupedSection>
      {isEditingNickname && (
        <NameDialog
          title="Change nickname"
          label="Nickname"
          schema={nicknameSchema}
          initialValue={user.nickname}
          onSubmit={saveNickname}
          onClose={() => setIsEditingNickname(false)}
        />
      )}
    </>
  );
}
