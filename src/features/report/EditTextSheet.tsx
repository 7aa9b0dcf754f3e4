import React, {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import type {TextInput} from 'react-native';
import {motion} from '../../config/designTokens';
import {countCharacters} from '../../domain/inspection/textFields';
import type {InvalidText} from '../../domain/inspection/textFields';
import {BottomSheet} from '../../shared/components/BottomSheet';
import {Button} from '../../shared/components/Button';
import {Notice} from '../../shared/components/Notice';
import {TextField} from '../../shared/components/TextField';
import {WrappingRow} from '../../shared/components/WrappingRow';
import {WriteErrorNotice} from '../../shared/components/WriteErrorNotice';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';

interface EditTextSheetProps {
  title: string;
  fieldLabel: string;
  initialText: string;
  maxCharacterCount: number;
  isMultiline?: boolean;
  /** Returns the normalised text, or the reason for refusing it. */
  parseText: (text: string) => string | InvalidText;
  saveText: (text: string) => Promise<void>;
  onClose: () => void;
}

/** Edits one text field, and asks before it discards a change. */
export function EditTextSheet({
  title,
  fieldLabel,
  initialText,
  maxCharacterCount,
  isMultiline = false,
  parseText,
  saveText,
  onClose,
}: EditTextSheetProps): React.JSX.Element {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {runOperation, isRunning, retry} = useAsyncAction();
  const inputRef = useRef<TextInput>(null);

  // Not `autoFocus`, which would start the keyboard ahead of the sheet's first frame.
  useEffect(() => {
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      motion.transitionDurationMs,
    );
    return () => clearTimeout(timer);
  }, []);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
    setIsConfirmingDiscard(false);
  }

  function submitText(): void {
    const parsed = parseText(text);
    if (typeof parsed !== 'string') {
      setError(parsed.message);
      return;
    }
    void runOperation(async () => {
      await saveText(parsed);
      onClose();
    });
  }

  function requestClose(): void {
    if (text === initialText) {
      onClose();
    } else {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
    }
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={requestClose}
      footer={
        <WrappingRow>
          {isConfirmingDiscard && (
            <Button
              label="Discard"
              variant="outline"
              tone="fail"
              onPress={onClose}
            />
          )}
          <Button label="Save" isBusy={isRunning} onPress={submitText} />
        </WrappingRow>
      }>
      {isConfirmingDiscard && (
        <Notice
          tone="warn"
          message="Save your changes, or discard them?"
          isAnnounced
        />
      )}
      {retry && (
        <WriteErrorNotice
          title="Your change was not saved"
          onRetry={submitText}
        />
      )}
      <TextField
        ref={inputRef}
        label={fieldLabel}
        hint={`${countCharacters(text)} / ${maxCharacterCount}`}
        value={text}
        error={error}
        multiline={isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        onChangeText={changeText}
        onSubmitEditing={isMultiline ? undefined : submitText}
      />
    </BottomSheet>
  );
}
