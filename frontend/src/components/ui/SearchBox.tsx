import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space, TOUCH_SIZE } from '@/constants/tokens';
import { Action } from './Action';
import { Input } from './Field';
import { Glyph } from './Glyph';

const DEBOUNCE_MS = 250;

/** Keeps the typed text to itself, so that a keystroke redraws nothing else. */
export function SearchBox({ label, onSearch }: { label: string; onSearch(query: string): void }) {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), text ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <View style={styles.box}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
      />
      <View style={styles.magnifier}>
        <Glyph name="search" color={color.muted} />
      </View>
      {text !== '' && (
        <Action
          label="Clear search"
          icon="close"
          iconOnly
          look="bare"
          tone="muted"
          onPress={() => setText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { minHeight: 46, paddingHorizontal: TOUCH_SIZE, paddingLeft: 40 },
  magnifier: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
