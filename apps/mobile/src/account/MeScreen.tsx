import Constants from 'expo-constants';
import { router } from 'expo-router';

import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { TabScreen } from '@/components/TabScreen';
import { useServices } from '@/platform/services';

import { openLegalPage } from './legal-pages';
import { PreferencesSection } from './PreferencesSection';
import { ProfileSection } from './ProfileSection';
import { SessionSection } from './SessionSection';
import { StorageSection } from './StorageSection';

export function MeScreen() {
  const { apiUrl } = useServices();
  return (
    <TabScreen title="Me" background="grouped" scrollable>
      <ProfileSection />
      <GroupedSection header="Recording">
        <GroupedRow icon="device" title="Devices" chevron onPress={() => router.push('/devices')} />
        <GroupedRow
          icon="voiceprint"
          title="Voiceprints"
          chevron
          onPress={() => router.push('/voiceprints')}
        />
        <GroupedRow
          icon="vocabulary"
          title="Vocabulary"
          chevron
          onPress={() => router.push('/vocabulary')}
        />
      </GroupedSection>
      <PreferencesSection />
      <StorageSection />
      <GroupedSection header="About">
        <GroupedRow
          icon="agreement"
          title="Agreement"
          chevron
          onPress={() => openLegalPage(apiUrl, 'agreement')}
        />
        <GroupedRow
          icon="privacy"
          title="Privacy policy"
          chevron
          onPress={() => openLegalPage(apiUrl, 'privacy')}
        />
        <GroupedRow icon="info" title="Version" value={Constants.expoConfig?.version} />
      </GroupedSection>
      <SessionSection />
    </TabScreen>
  );
}
