import { useEffect, useRef } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { ExpertCard } from '@/components/expert/ExpertCard';
import { PagedList } from '@/components/ui';

const TWO_COLUMNS_FROM = 1000;

const renderCard = (expert) => <ExpertCard expert={expert} />;

/** The endless list. It returns to the top whenever `topKey` changes. */
export function ExpertList({ query, topKey, header, renderEmpty }) {
  const list = useRef(null);
  const columns = useWindowDimensions().width >= TWO_COLUMNS_FROM ? 2 : 1;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topKey]);

  return (
    <PagedList
      ref={list}
      testID="expert-list"
      query={query}
      header={header}
      numColumns={columns}
      renderItem={renderCard}
      renderEmpty={renderEmpty}
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
    />
  );
}
