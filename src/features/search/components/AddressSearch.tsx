import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { isOnEarth } from '@core/geometry';
import type { Address, LatLon } from '@core/model';
import { coordinatesText, linkIn, readCoordinates } from '@core/planning';
import { Busy, Card, IconButton, ListRow, Notice, TextField } from '@shared/components';
import { space } from '@shared/design';
import { useAndroidBack } from '@shared/hooks';
import { t, withCause } from '@shared/i18n';

import { AddressRow } from './AddressRow';
import { useAddressMatches } from '../hooks/useAddressMatches';

const MIN_LETTERS = 3;
/** More new characters at once than typing gives. */
const PASTED_LETTERS = 6;

interface AddressSearchProps {
  label: string;
  placeholder?: string;
  onChoose: (address: Address) => void;
  /** Nearer places rank first. */
  near?: LatLon | null;
  onLink?: (text: string) => void;
  isFloating?: boolean;
  /** Beside the field, until the rider types. */
  trailing?: ReactNode;
  /** Takes the keyboard at once, with this text in the field. */
  initialText?: string;
  /** Other ways to choose. They give way to results, which need the room above a keyboard. */
  otherWays?: ReactNode;
  /** Below the field, until there is anything to say about the text. */
  children?: ReactNode;
}

export function AddressSearch({
  label,
  placeholder = label,
  onChoose,
  near,
  onLink,
  isFloating,
  trailing,
  initialText,
  otherWays,
  children,
}: AddressSearchProps): ReactElement {
  const [text, setText] = useState(initialText ?? '');
  const isLink = linkIn(text) !== undefined;
  const position = readCoordinates(text);
  const query = isLink || position || text.trim().length < MIN_LETTERS ? '' : text.trim();
  const { addresses, error, isLoading, retry } = useAddressMatches(query, near);

  const hasAnswer = Boolean(isLink || position || query);
  useAndroidBack(isFloating && text ? () => setText('') : null);

  function finish<Value>(hand: ((value: Value) => void) | undefined, value: Value): void {
    Keyboard.dismiss();
    setText('');
    hand?.(value);
  }
  const choose = (address: Address): void => finish(onChoose, address);
  const typed = position && isOnEarth(position) && { ...position, label: coordinatesText(position) };

  function handleChange(next: string): void {
    if (onLink && next.length - text.length > PASTED_LETTERS && linkIn(next)) finish(onLink, next);
    else setText(next);
  }

  function handleSubmit(): void {
    if (isLink && onLink) finish(onLink, text);
    else if (typed) choose(typed);
  }

  function results(): ReactNode {
    if (isLink && onLink)
      return <ListRow icon="link-variant" title={t('search.openLink')} onPress={handleSubmit} />;
    if (isLink) return <Notice text={t('search.noLinksHere')} />;
    if (typed) {
      return (
        <ListRow
          icon="crosshairs"
          title={typed.label}
          description={t('search.coordinates')}
          onPress={handleSubmit}
        />
      );
    }
    if (position) return <Notice tone="caution" text={t('search.offEarth')} />;
    if (addresses.length > 0) {
      return addresses.map((address, index) => (
        <AddressRow key={index} address={address} onChoose={choose} />
      ));
    }
    if (isLoading) return <Busy text={t('search.searching')} />;
    if (!error)
      return (
        <ListRow icon="map-search-outline" title={t('search.noResults')} description={t('search.tryPin')} />
      );
    const action = { label: t('common.retry'), onPress: retry };
    return <Notice tone="error" text={withCause(t('search.noResults'), error)} action={action} />;
  }

  return (
    <View style={styles.search}>
      <View style={styles.bar}>
        <View style={styles.field}>
          <TextField
            label={label}
            placeholder={placeholder}
            icon="magnify"
            isFloating={isFloating}
            value={text}
            onChangeText={handleChange}
            onSubmitEditing={handleSubmit}
            autoFocus={initialText !== undefined}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="search"
            trailing={
              text ? <IconButton icon="close" label={t('search.clear')} onPress={() => setText('')} /> : null
            }
          />
        </View>
        {text ? null : trailing}
      </View>
      {hasAnswer ? (
        <Card isFloating={isFloating} style={styles.card}>
          <ScrollView
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.results}
            tabIndex={0}
          >
            {results()}
          </ScrollView>
        </Card>
      ) : (
        children
      )}
      {typed || isLoading || addresses.length > 0 ? null : otherWays}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, gap: space.sm, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
  card: { flexShrink: 1, padding: 0, overflow: 'hidden' },
  results: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
