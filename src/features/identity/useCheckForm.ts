import {useEffect, useState} from 'react';
import type {Dispatch, SetStateAction} from 'react';
import type {IdentityCheck} from '../../domain/inspection/types';

/** Keyed by object identity, so an entry is collected with its inspection. */
const formsByCheck = new WeakMap<IdentityCheck, unknown>();

/**
 * Form state that outlives its step, so that opening another check loses no typed
 * text. Without earlier state, `createForm` builds it from `storedCheck`.
 */
export function useCheckForm<Check extends IdentityCheck, Form>(
  storedCheck: Check,
  createForm: (storedCheck: Check) => Form,
): [Form, Dispatch<SetStateAction<Form>>] {
  const [form, setForm] = useState(
    () =>
      (formsByCheck.get(storedCheck) as Form | undefined) ??
      createForm(storedCheck),
  );
  useEffect(() => {
    formsByCheck.set(storedCheck, form);
  }, [storedCheck, form]);
  return [form, setForm];
}
