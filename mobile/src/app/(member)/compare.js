import { router, useLocalSearchParams } from 'expo-router';
import { SavedCopy } from '@/components/expert/SavedCopy';
import { Comparison } from '@/components/shortlist/Comparison';
import { QueryState, Screen } from '@/components/ui';
import { MAX_COMPARED, useShortlist } from '@/hooks/useShortlist';

const EMPTY = {
  icon: 'git-compare-outline',
  title: 'Nothing to compare',
  message: 'Tick two or three experts on your shortlist.',
  action: { title: 'Open shortlist', onPress: () => router.dismissTo('/shortlist') },
};

export default function Compare() {
  const ids = String(useLocalSearchParams().ids).split(',');
  const query = useShortlist();
  const chosenFrom = ({ items }) =>
    items.filter(({ id }) => ids.includes(id)).slice(0, MAX_COMPARED);
  return (
    <Screen title="Compare" offlineBanner={false}>
      <SavedCopy query={query} />
      <QueryState query={query} empty={EMPTY} isEmpty={(data) => chosenFrom(data).length < 2}>
        {(data) => <Comparison profiles={chosenFrom(data)} />}
      </QueryState>
    </Screen>
  );
}
