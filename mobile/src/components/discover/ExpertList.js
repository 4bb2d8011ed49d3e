import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ExpertCard } from '@/components/expert/ExpertCard';
import { PagedList } from '@/components/ui';
import { space } from '@/theme';

const TWO_COLUMNS_FROM = 1000;
const GUTTER = space.md / 2;

/** The endless list. It returns to the top whenever `topKey` changes. */
export function ExpertList({ query, topKey, header, renderEmpty }) {
  const list = useRef(null);
  const columns = useWindowDimensions().width >= TWO_COLUMNS_FROM ? 2 : 1;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topKey]);

  const renderCard = (expert, index) => (
    <View style={[styles.cell, columns > 1 && (index % 2 ? styles.right : styles.left)]}>
      <ExpertCard expert={expert} />
    </View>
  );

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

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  left: { paddingRight: GUTTER },
  right: { paddingLeft: GUTTER },
});
