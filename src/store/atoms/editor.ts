import { atom } from 'jotai';
import type { FieldValues } from 'react-hook-form';
import type { EditorDocument } from '@domain/editor/types';
import type { DocumentAddress } from '@/services/editorApi';

/** An editor's form with changes that the server does not have. */
export interface UnsavedDocument extends DocumentAddress {
  title: string;
  /** The record that the changes were made to; a new record has none. */
  base: EditorDocument<unknown> | undefined;
  values: FieldValues;
}

/** Stored on the device, so the changes survive the system closing the app. */
export const unsavedDocumentsAtom = atom<UnsavedDocument[]>([]);

export function isSameDocument(
  left: DocumentAddress,
  right: DocumentAddress,
): boolean {
  return left.kind === right.kind && left.id === right.id;
}
