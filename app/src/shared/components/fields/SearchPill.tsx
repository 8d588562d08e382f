import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, size, space, useTheme } from '@/styles';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { useInputStyles } from './Field';

const PAUSE_MS = 250;

interface SearchPillProps {
  /** Also its placeholder. */
  label: string;
  /** The search in force. Changing it from outside replaces what is typed. */
  value: string;
  /** Called with trimmed text, once typing pauses. */
  onSearch: (text: string) => void;
  /** Called when the search key is pressed. */
  onSubmit?: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchPill({
  label,
  value,
  onSearch,
  onSubmit,
  autoFocus,
  style,
}: SearchPillProps): ReactElement {
  const styles = useStyles();
  const look = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [typed, setTyped] = useState(value);
  const [sent, setSent] = useState(value);
  const [seen, setSeen] = useState(value);
  if (value !== seen) {
    setSeen(value);
    setSent(value);
    if (value !== sent) setTyped(value);
  }

  function search(text: string): void {
    if (text.trim() === sent) return;
    setSent(text.trim());
    onSearch(text.trim());
  }
  const searchAfterPause = useEffectEvent(search);
  useEffect(() => {
    const timer = setTimeout(() => searchAfterPause(typed), typed ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <View style={[styles.pill, isFocused && look.focused, style]}>
      <Icon name="search" size={20} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => {
          search(typed);
          onSubmit?.(typed.trim());
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={look.input}
      />
      {typed ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color="secondary"
          onPress={() => setTyped('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    paddingLeft: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
