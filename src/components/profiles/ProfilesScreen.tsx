import type { ReactElement } from 'react';

import { CHILD_STRINGS } from '@/data/strings/childStrings';
import { COMMON_STRINGS, GROUP_NAMES } from '@/data/strings/commonStrings';
import { PROFILE_STRINGS } from '@/data/strings/profileStrings';
import { compareNames } from '@/domain/progress/childOverview';
import { GROUPS } from '@/domain/schemas/profile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useStoreValue } from '@/hooks/useStores';

import { ProfileRow } from './ProfileRow';
import { AdultScreen } from '../common/adult/AdultScreen';
import { FooterBanner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { RowCard } from '../common/adult/Card';
import { NoChildrenScreen } from '../common/insights/RecordStates';

export function ProfilesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const activeChildId = useStoreValue('profiles', (state) => state.activeChildId);
  const selectChild = useStoreValue('profiles', (state) => state.selectChild);
  const { errorMessage, runAction } = useAsyncAction(() => CHILD_STRINGS.openFailed);

  /** Removes the adult screens from the stack, which locks the gate. */
  async function openMap(childId: string): Promise<void> {
    await selectChild(childId);
    navigation.reset({ index: 1, routes: [{ name: 'ProfilePicker' }, { name: 'RailMap' }] });
  }

  if (profiles.length === 0) return <NoChildrenScreen message={PROFILE_STRINGS.emptyMessage} />;

  const sections = GROUPS.map((group) => ({
    group,
    members: profiles.filter((profile) => profile.group === group).sort(compareNames),
  })).filter(({ members }) => members.length > 0);

  return (
    <AdultScreen
      footer={
        <>
          {errorMessage ? <FooterBanner kind="error" message={errorMessage} /> : null}
          <Button
            icon="add"
            label={COMMON_STRINGS.addChild}
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        </>
      }
    >
      {sections.map(({ group, members }) => (
        <RowCard key={group} title={`${GROUP_NAMES[group]} (${members.length})`}>
          {members.map((profile) => (
            <ProfileRow
              key={profile.id}
              profile={profile}
              isActive={profile.id === activeChildId}
              onEdit={() => navigation.navigate('ProfileEditor', { childId: profile.id })}
              onPlay={() => void runAction(() => openMap(profile.id))}
            />
          ))}
        </RowCard>
      ))}
    </AdultScreen>
  );
}
