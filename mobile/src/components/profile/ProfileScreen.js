import { router } from 'expo-router';
import { MemberSafetyMenu } from '@/components/account/MemberSafetyMenu';
import { ShortlistButton } from '@/components/expert/ExpertFacts';
import { SavedCopy } from '@/components/expert/SavedCopy';
import {
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SkeletonList,
  SkeletonPortrait,
} from '@/components/ui';
import { useExpert, useLiveExpert } from '@/hooks/useExpert';
import { shareProfile } from '@/services/discover/share';
import { OwnProfileBar, PriceBar } from './PriceBar';
import { ProfileAbout } from './ProfileAbout';
import { ProfileHero } from './ProfileHero';
import { ProfileReviews } from './ProfileReviews';
import { SimilarExperts } from './SimilarExperts';

export function ProfileScreen({ id }) {
  const { query, expert, isGone } = useExpert(id);
  if (expert) return <Profile listed={expert} query={query} />;
  return (
    <Screen title="Profile" offlineBanner={false}>
      {isGone ? (
        <EmptyState
          icon="person-outline"
          title="This expert is not listed"
          message="The link may be old, or they may have stopped taking calls."
          action={{ title: 'Find another expert', onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <QueryState query={query} loading={<SkeletonPortrait />} />
      )}
    </Screen>
  );
}

/** The hero and the price come from the card at once; the rest waits for the profile. */
function Profile({ listed, query }) {
  const expert = useLiveExpert(listed);
  const actions = (
    <>
      <IconButton icon="share-outline" label="Share profile" onPress={() => shareProfile(expert)} />
      {!expert.own && <ShortlistButton expert={listed} variant="soft" />}
      {!expert.own && <MemberSafetyMenu member={expert} />}
    </>
  );
  return (
    <Screen
      title="Profile"
      documentTitle={expert.displayName}
      actions={actions}
      offlineBanner={false}
      footer={expert.own ? <OwnProfileBar /> : <PriceBar expert={expert} />}
    >
      <SavedCopy query={query} />
      <ProfileHero expert={expert} />
      <QueryState query={query} loading={<SkeletonList count={1} />}>
        {(profile) => (
          <>
            <ProfileAbout profile={profile} />
            <ProfileReviews profile={profile} />
            {!profile.own && <SimilarExperts expertId={profile.id} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
