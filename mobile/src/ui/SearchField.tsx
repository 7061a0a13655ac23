import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { SearchBar } from './SearchBar';

const DEBOUNCE_MS = 300;
const MAX_TEXT_LENGTH = 100;

interface SearchFieldProps {
  text: string;
  /** Called once typing pauses. Until then a keystroke renders only this component. */
  onSearch: (text: string) => void;
  placeholder: string;
  trailing?: ReactNode;
}

export function SearchField({ text, onSearch, ...barProps }: SearchFieldProps): ReactNode {
  const [draft, setDraft] = useState(text);
  const [previousText, setPreviousText] = useState(text);
  const draftText = draft.trim();

  // `text` also changes when the filters are cleared or a saved search is applied.
  if (text !== previousText) {
    setPreviousText(text);
    if (text !== draftText) setDraft(text);
  }

  const submitDraft = useEffectEvent(() => onSearch(draftText));
  useEffect(() => {
    if (draftText === text) return undefined;
    const timer = setTimeout(() => submitDraft(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draftText, text]);

  return (
    <SearchBar
      {...barProps}
      value={draft}
      onChangeText={(value) => setDraft(value.slice(0, MAX_TEXT_LENGTH))}
    />
  );
}
