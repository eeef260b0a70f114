import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { UnreadableNotice } from './UnreadableNotice';
import { Busy, Button, EmptyState, Lagging } from '../components';
import { space } from '../design';
import { explain, t } from '../i18n';
import type { SavedState } from '../storage';

interface SavedListProps<Row> extends Pick<
  FlashListProps<Row>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  saved: SavedState<unknown>;
  rows: Row[];
  header?: ReactElement;
  /** Shown only when the storage was read and really holds nothing. */
  empty: ReactElement;
  failureText: string;
  onDeleteUnreadable: (id: string) => Promise<void>;
}

/** A list of stored records, with its loading, failed, empty and partly unreadable states. */
export function SavedList<Row>({
  saved: { status, error, unreadableIds, refresh },
  rows,
  header,
  empty,
  failureText,
  onDeleteUnreadable,
  ...list
}: SavedListProps<Row>): ReactElement {
  useEffect(() => void refresh(), [refresh]);

  if (status === 'loading') return <Busy />;
  if (status === 'failed' || rows.length + unreadableIds.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.centre}>
        {status === 'ready' ? (
          empty
        ) : (
          <EmptyState icon="database-alert-outline" title={failureText} hint={explain(error)}>
            <Button label={t('common.retry')} onPress={() => void refresh()} />
          </EmptyState>
        )}
      </ScrollView>
    );
  }
  return (
    <Lagging>
      <FlashList
        {...list}
        data={rows}
        drawDistance={DRAW_AHEAD_DP}
        // Otherwise a new first row would be placed above the screen's edge.
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {unreadableIds.length > 0 ? (
              <UnreadableNotice ids={unreadableIds} onRetry={refresh} onDelete={onDeleteUnreadable} />
            ) : null}
            {header}
          </View>
        }
      />
    </Lagging>
  );
}

/** As on a phone. A browser's default is twice that, which makes every change of the list dearer. */
const DRAW_AHEAD_DP = 250;
const KEEP_SCROLL_OFFSET = { disabled: true };

const styles = StyleSheet.create({
  centre: { flexGrow: 1 },
  list: { padding: space.md },
  header: { gap: space.md },
});
