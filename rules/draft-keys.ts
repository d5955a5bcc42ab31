const EDIT_PREFIX = 'edit.';

/** An edit has its own draft, so that it overwrites no other text that the user has begun. */
export function getEditDraftKey(entryId: string): string {
  return EDIT_PREFIX + entryId;
}

export function isEditDraftKey(draftKey: string): boolean {
  return draftKey.startsWith(EDIT_PREFIX);
}
