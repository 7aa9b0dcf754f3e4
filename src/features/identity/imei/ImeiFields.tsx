import React, {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {fontFamilies} from '../../../config/designTokens';
import {parseImei} from '../../../domain/imei';
import {ResultPill} from '../../../shared/components/ResultPill';
import {TextField} from '../../../shared/components/TextField';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {getImeiError} from './imeiForm';
import type {ImeiEntry} from './imeiForm';

/** Large text widens the pill beyond this, where it would cover the last digits. */
const MAX_PILL_WIDTH = 76;

interface ImeiFieldsProps {
  /** One for each possible field. */
  labels: readonly [string, string];
  entry: ImeiEntry;
  /** Reports too few digits at once, after a refused submission. */
  isSubmitted: boolean;
  /** Shown inside the first field until it is valid. */
  actions?: ReactNode;
  onChange: (entry: ImeiEntry) => void;
}

/** The one or two fields of one side of the comparison. */
export function ImeiFields({
  labels,
  entry,
  isSubmitted,
  actions,
  onChange,
}: ImeiFieldsProps): React.JSX.Element {
  function updateText(editedIndex: number, editedText: string): void {
    onChange({
      texts: entry.texts.map((text, index) =>
        index === editedIndex ? editedText : text,
      ),
      source: 'user',
    });
  }

  return (
    <>
      {entry.texts.map((text, index) => (
        <ImeiField
          key={labels[index]}
          label={labels[index]}
          text={text}
          isSubmitted={isSubmitted}
          actions={index === 0 && actions}
          onChangeText={editedText => updateText(index, editedText)}
        />
      ))}
    </>
  );
}

interface ImeiFieldProps extends Pick<
  ImeiFieldsProps,
  'isSubmitted' | 'actions'
> {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
}

function ImeiField({
  label,
  text,
  isSubmitted,
  actions,
  onChangeText,
}: ImeiFieldProps): React.JSX.Element {
  const [isFocused, setIsFocused] = useState(false);
  const isValid = parseImei(text).status === 'valid';
  const [hasSpaceForPill, setHasSpaceForPill] = useState(true);
  const validPill = hasSpaceForPill && (
    <View
      onLayout={({nativeEvent}) =>
        setHasSpaceForPill(nativeEvent.layout.width <= MAX_PILL_WIDTH)
      }>
      <ResultPill result="pass" label="Valid" />
    </View>
  );
  useAnnouncement(isValid ? `${label}: valid` : null);
  return (
    <TextField
      label={label}
      value={text}
      placeholder="Type the IMEI"
      keyboardType="number-pad"
      returnKeyType="done"
      autoComplete="off"
      autoCorrect={false}
      isValid={isValid}
      error={getImeiError(text, isSubmitted || !isFocused)}
      hint={isValid && !hasSpaceForPill ? 'Valid' : undefined}
      trailing={isValid ? validPill : actions}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={text !== '' && styles.digits}
    />
  );
}

const styles = StyleSheet.create({
  digits: {fontFamily: fontFamilies.bold, fontVariant: ['tabular-nums']},
});
