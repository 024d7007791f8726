import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listUnique } from '@domain/collections';
import { splitCommaList } from '@domain/text/splitCommaList';
import { TextField } from './TextField';

interface WordListFieldProps {
  label: string;
  placeholder: string;
  value: string[];
  /** Words that another control already shows. */
  hiddenWords?: readonly string[];
  onChange: (words: string[]) => void;
}

/** Edits tags or aliases as comma-separated text. */
export function WordListField({
  value,
  hiddenWords = [],
  onChange,
  ...fieldProps
}: WordListFieldProps) {
  const { t } = useTranslation();
  // The text as typed, so that a trailing comma or space stays while editing.
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <TextField
      {...fieldProps}
      hint={t('common.commaHint')}
      autoCapitalize="none"
      value={
        typedText ??
        value.filter(word => !hiddenWords.includes(word)).join(', ')
      }
      onChangeText={text => {
        const previousWords = splitCommaList(typedText ?? '');
        const keptWords = value.filter(
          word => hiddenWords.includes(word) && !previousWords.includes(word),
        );
        setTypedText(text);
        onChange(listUnique([...keptWords, ...splitCommaList(text)]));
      }}
      onBlur={() => setTypedText(null)}
    />
  );
}
